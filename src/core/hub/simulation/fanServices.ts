import { clampNumber } from '../../clampNumber';
import { ENTITY_FEATURES, getNumberAttribute, hasFeatures } from '../entityAttributes';
import type { HubEntity } from '../hubEntity';
import {
  defineService,
  percentageSchema,
  requireFeatures,
  type EntityUpdate,
  type ServiceTable,
  type SimulatedService,
} from './simulatedService';

const FEATURES = ENTITY_FEATURES.fan;
const TURN_ON_SPEED_PCT = 50;

function setFanSpeed(fan: HubEntity, speedPct: number): EntityUpdate {
  const percentage = Math.round(clampNumber(speedPct, 0, 100));
  return {
    state: percentage === 0 ? 'off' : 'on',
    attributes: hasFeatures(fan, FEATURES.setSpeed) ? { percentage } : {},
  };
}

function defineSpeedStepService(stepSign: 1 | -1): SimulatedService {
  return defineService({ percentage_step: percentageSchema.optional() }, (fan, data) => {
    const stepPct = data.percentage_step ?? getNumberAttribute(fan, 'percentage_step') ?? 1;
    return setFanSpeed(fan, (getNumberAttribute(fan, 'percentage') ?? 0) + stepSign * stepPct);
  });
}

export const FAN_SERVICES: ServiceTable = {
  'fan.turn_on': requireFeatures(
    FEATURES.turnOn,
    defineService({ percentage: percentageSchema.optional() }, (fan, data) =>
      setFanSpeed(fan, data.percentage ?? TURN_ON_SPEED_PCT),
    ),
  ),
  'fan.turn_off': requireFeatures(
    FEATURES.turnOff,
    defineService({}, (fan) => setFanSpeed(fan, 0)),
  ),
  'fan.toggle': defineService({}, (fan) =>
    setFanSpeed(fan, fan.state === 'on' ? 0 : TURN_ON_SPEED_PCT),
  ),
  'fan.set_percentage': requireFeatures(
    FEATURES.setSpeed,
    defineService({ percentage: percentageSchema }, (fan, data) =>
      setFanSpeed(fan, data.percentage),
    ),
  ),
  'fan.increase_speed': requireFeatures(FEATURES.setSpeed, defineSpeedStepService(1)),
  'fan.decrease_speed': requireFeatures(FEATURES.setSpeed, defineSpeedStepService(-1)),
};
