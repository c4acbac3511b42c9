import type { Result } from '../../core/result';

export type SaveErrorCode = 'too_many_rooms' | 'too_many_devices' | 'storage_failed';

/** After a failure, the stored data and the store's state are both unchanged. */
export type SaveResult = Result<object, SaveErrorCode>;
