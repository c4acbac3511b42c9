import type { RenderedApps } from './renderApps';

/** Makes every later write to the phone's storage throw, as on a full disk. */
export function failStorageWrites({ phoneServices }: RenderedApps) {
  return jest.spyOn(phoneServices.storage, 'setString').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
}
