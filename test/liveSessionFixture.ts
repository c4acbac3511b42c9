import { createLiveSession } from '../src/watch/live/liveSession';
import { createTestSystem, type TestSystemOptions } from './harness/createTestSystem';
import { LIVE_HOME } from './liveHome';
import { createManualClock } from './manualClock';
import { createArmDriver } from './synthetic/armDriver';

/** Starts a Live session on LIVE_HOME without rendering it. */
export async function startLiveSession(options: TestSystemOptions = {}) {
  const clock = createManualClock();
  const system = await createTestSystem({ clock, home: LIVE_HOME, ...options });
  const session = createLiveSession(system.watchRuntime);
  session.start();
  await clock.advanceTime(0);

  return {
    ...system,
    ...createArmDriver(system.arm, clock, system.watchServices.sensors.input),
    clock,
    session,
    listServices: () => system.hub.serviceCalls.map(({ service }) => service),
  };
}
