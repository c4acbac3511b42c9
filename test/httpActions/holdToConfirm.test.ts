import { setTimeout as sleep } from 'node:timers/promises';

import { createHomeWithDevices } from '../fixtures/createHomeWithDevices';
import { createMapping } from '../fixtures/factories';
import { ARM_HEADING_DEG, startHttpSystem, type HttpSystem } from './httpSystem';

/** Outlasts a request on loopback, and the time in which a touch counts as the snap's cause. */
const REACTION_TIME_MS = 300;

describe.each([
  { name: 'Garage door', service: 'cover.open_cover' },
  { name: 'Garage door', service: 'homeassistant.toggle' },
  { name: 'Front door', service: 'lock.unlock' },
  { name: 'Front door', service: 'script.let_me_in' },
])('a snap that maps $name to $service', ({ name, service }) => {
  let system: HttpSystem;

  beforeEach(async () => {
    const home = createHomeWithDevices({
      [name]: { bearingDeg: ARM_HEADING_DEG, requiresHold: false },
    });
    const mappings = [createMapping({ deviceId: home.devices[0].id, trigger: 'snap', service })];
    system = await startHttpSystem({ home: { ...home, mappings } });
    system.performGesture('snap');
    await sleep(REACTION_TIME_MS);
  });
  afterEach(() => system.close());

  it('sends nothing before the hold', () => {
    expect(system.hub.listServiceCalls()).toEqual([]);
  });

  it('sends one call after the hold', async () => {
    system.session.startTouch();
    system.session.confirmHold();
    await system.waitForLogEntries(1);

    expect(system.hub.listServiceCalls()).toMatchObject([{ service }]);
  });
});
