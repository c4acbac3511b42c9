import { ENTITY_FEATURES, hasFeatures } from '../../hub/entityAttributes';
import type { HubEntity } from '../../hub/hubEntity';
import { definePercentParameter } from './actionParameter';
import { defineAction, definePowerActions, type CatalogAction } from './catalogAction';

const FEATURES = ENTITY_FEATURES.fan;

export function listFanActions(entity: HubEntity): CatalogAction[] {
  const hasSpeed = hasFeatures(entity, FEATURES.setSpeed);
  return [
    ...definePowerActions('fan', {
      canTurnOn: hasFeatures(entity, FEATURES.turnOn),
      canTurnOff: hasFeatures(entity, FEATURES.turnOff),
    }),
    defineAction('speed_up', 'fan.increase_speed', { isSupported: hasSpeed }),
    defineAction('speed_down', 'fan.decrease_speed', { isSupported: hasSpeed }),
    defineAction('set_speed', 'fan.set_percentage', {
      isSupported: hasSpeed,
      parameters: [definePercentParameter({ name: 'speed', dataKey: 'percentage' })],
    }),
  ];
}
