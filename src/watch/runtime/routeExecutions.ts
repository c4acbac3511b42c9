import { OFFLINE_OUTCOME } from '../../core/actions/failureOutcomes';
import type { RouteExecution } from '../../core/link/linkMessages';

/** The route was not used, so the other one may be. */
export const UNSENT_EXECUTION: RouteExecution = { outcome: OFFLINE_OUTCOME, isPostSent: false };

/** The deadline passed without a result, so the POST may have been sent. */
export const UNANSWERED_EXECUTION: RouteExecution = { outcome: OFFLINE_OUTCOME, isPostSent: true };
