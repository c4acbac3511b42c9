import { z } from 'zod/v3';

import { ENTITY_FEATURES } from '../entityAttributes';
import {
  defineService,
  defineStateService,
  requireFeatures,
  type ServiceTable,
  type SimulatedService,
} from './simulatedService';

const ON_OFF_DOMAINS = ['switch', 'input_boolean', 'automation', 'humidifier', 'remote', 'siren'];

function listOnOffServices(domain: string): [string, SimulatedService][] {
  return [
    [`${domain}.turn_on`, defineStateService('on')],
    [`${domain}.turn_off`, defineStateService('off')],
    [
      `${domain}.toggle`,
      defineService({}, ({ state }) => ({ state: state === 'on' ? 'off' : 'on' })),
    ],
  ];
}

/** Locks and alarms accept a code, which the simulation does not verify. */
function defineCodeService(state: string): SimulatedService {
  return defineService({ code: z.coerce.string().optional() }, () => ({ state }));
}

/** The state of a scene or a button is the time of its last use. */
const recordActivation = defineService({}, (_entity, _data, timestamp) => ({ state: timestamp }));

export const BASIC_SERVICES: ServiceTable = {
  ...Object.fromEntries(ON_OFF_DOMAINS.flatMap(listOnOffServices)),
  'lock.lock': defineCodeService('locked'),
  'lock.unlock': defineCodeService('unlocked'),
  'lock.open': requireFeatures(ENTITY_FEATURES.lock.open, defineCodeService('open')),
  'alarm_control_panel.alarm_arm_home': defineCodeService('armed_home'),
  'alarm_control_panel.alarm_arm_away': defineCodeService('armed_away'),
  'alarm_control_panel.alarm_arm_night': defineCodeService('armed_night'),
  'alarm_control_panel.alarm_disarm': defineCodeService('disarmed'),
  'scene.turn_on': recordActivation,
  'button.press': recordActivation,
  'input_button.press': recordActivation,
  'script.turn_on': defineService({}, (_script, _data, timestamp) => ({
    attributes: { last_triggered: timestamp },
  })),
  'script.turn_off': defineStateService('off'),
};
