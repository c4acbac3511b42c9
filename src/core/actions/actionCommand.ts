import { z } from 'zod/v3';

import type { ServiceCall } from '../hub/hubClient';
import {
  isTargetKey,
  mappingDataSchema,
  serviceNameSchema,
  type ServiceAction,
} from '../model/actionMapping';
import { entityIdSchema } from '../model/fields';
import type { RotationSign } from '../model/trigger';
import { TEMPERATURE_STEP_KEY } from './targetTemperature';

export const actionCommandSchema = z.object({
  entityId: entityIdSchema,
  service: serviceNameSchema,
  data: mappingDataSchema,
  rotationSign: z.union([z.literal(1), z.literal(-1)]).optional(),
});

export type ActionCommand = z.infer<typeof actionCommandSchema>;

const SIGNED_STEP_KEYS = ['brightness_step_pct', 'brightness_step', TEMPERATURE_STEP_KEY];

const STEP_SERVICE_PAIRS = [
  { increase: 'media_player.volume_up', decrease: 'media_player.volume_down' },
  { increase: 'fan.increase_speed', decrease: 'fan.decrease_speed' },
];

/** Makes a step action increase for rotationSign 1 and decrease for -1. Others are unchanged. */
function applyRotationSign(action: ServiceAction, rotationSign: RotationSign): ServiceAction {
  const pair = STEP_SERVICE_PAIRS.find(({ increase, decrease }) =>
    [increase, decrease].includes(action.service),
  );
  if (pair) return { ...action, service: rotationSign === 1 ? pair.increase : pair.decrease };

  const data = { ...action.data };
  for (const key of SIGNED_STEP_KEYS) {
    const step = data[key];
    if (typeof step === 'number') data[key] = rotationSign * Math.abs(step);
  }
  return { ...action, data };
}

/** Returns the call for command. Its only target is command.entityId, whatever data holds. */
export function createServiceCall(command: ActionCommand): ServiceCall {
  const { entityId, service, rotationSign } = command;
  const dataEntries = Object.entries(command.data).filter(([key]) => !isTargetKey(key));
  const action = { service, data: Object.fromEntries(dataEntries) };
  return { entityId, ...(rotationSign ? applyRotationSign(action, rotationSign) : action) };
}
