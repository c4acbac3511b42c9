import path from 'node:path';

import { median } from 'simple-statistics';

import { readRecording } from '../../bench/recognition/recordingFiles';
import { addVectors, ZERO_VECTOR } from '../../src/core/pointing/vector';
import type { SensorSink } from '../../src/core/sensors/samples';
import { createPhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import { createHttpHubClient } from '../../src/services/hub/createHttpHubClient';
import { createLiveSession } from '../../src/watch/live/liveSession';
import { createWatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import { createFakePhoneServices, createFakeWatchServices } from '../fakes/fakeServices';
import { createFakeWatchLink } from '../fakes/fakeWatchLink';
import { createDevice, createHome, createMapping } from '../fixtures/factories';
import { seedPhone, seedWatch } from '../harness/seedApps';
import { createSyntheticArm } from '../synthetic/syntheticArm';
import { readHubCredentials } from './hubCredentials';
import { waitUntil } from './waitUntil';

const CLIP_PATH = 'cuba/unknown/snap_06.csv';
const CLIP_SAMPLE_RATE_HZ = 1000 / 30;
const ENTITY_ID = 'light.bed_light';
const LAMP_BEARING_DEG = 90;

const credentials = readHubCredentials();
const hubClient = createHttpHubClient(credentials);
const link = createFakeWatchLink();
const serviceOptions = { createHubClient: createHttpHubClient };
const phoneServices = createFakePhoneServices({ ...serviceOptions, watchLink: link.phoneEnd });
const watchServices = createFakeWatchServices({ ...serviceOptions, watchLink: link.watchEnd });
const phoneRuntime = createPhoneRuntime(phoneServices);
const watchRuntime = createWatchRuntime(watchServices);
const stopLiveSession = createLiveSession(watchRuntime).startSession();

/** Returns the clip's acceleration less its gravity, which is the median of each axis. */
function readLinearAccelerations() {
  const { accelerations } = readRecording(path.join(process.env.RECORDINGS_DIRECTORY!, CLIP_PATH));
  const [gravityX, gravityY, gravityZ] = (['x', 'y', 'z'] as const).map((axis) =>
    median(accelerations.map((sample) => sample[axis])),
  );
  return accelerations.map(({ x, y, z }) => ({
    x: x - gravityX,
    y: y - gravityY,
    z: z - gravityZ,
  }));
}

/** Emits a synthetic steady pose toward the lamp, with the recorded snap added after 1 s. */
function replaySnapAtLamp(sink: SensorSink) {
  const direction = { headingDeg: LAMP_BEARING_DEG, pitchDeg: 0 };
  const arm = createSyntheticArm({ sampleRateHz: CLIP_SAMPLE_RATE_HZ, direction });
  const pendingAccelerations = readLinearAccelerations();
  arm.emitSamples(1_000, sink);
  arm.emitSamples(1_500, {
    ...sink,
    addAcceleration(sample) {
      const acceleration = addVectors(sample, pendingAccelerations.shift() ?? ZERO_VECTOR);
      sink.addAcceleration({ ...acceleration, timeMs: sample.timeMs });
    },
  });
}

beforeAll(async () => {
  const lamp = createDevice({ entityId: ENTITY_ID, bearingDeg: LAMP_BEARING_DEG });
  const home = createHome({ devices: [lamp], mappings: [createMapping({ deviceId: lamp.id })] });
  await hubClient.callService({ service: 'light.turn_off', entityId: ENTITY_ID, data: {} });
  await seedPhone(phoneRuntime, { home }, credentials);
  seedWatch(watchRuntime, {});
  await waitUntil(
    'the route is direct',
    () => watchRuntime.routeStore.getState().route === 'direct',
  );

  replaySnapAtLamp(watchServices.sensors.input);
  await waitUntil(
    'the action is logged',
    () => phoneRuntime.activityStore.getState().entries.length > 0,
  );
});

afterAll(() => {
  stopLiveSession();
  watchRuntime.dispose();
  phoneRuntime.dispose();
});

describe('a recorded snap while the watch points at a lamp', () => {
  it('toggles light.bed_light', async () => {
    expect(await hubClient.getEntityState(ENTITY_ID)).toMatchObject({ entity: { state: 'on' } });
  });

  it('vibrates once', () => {
    expect(watchServices.vibrationPulseCounts).toEqual([1]);
  });

  it('logs ok', () => {
    const { entries } = phoneRuntime.activityStore.getState();

    expect(entries).toMatchObject([{ trigger: 'snap', result: 'ok' }]);
  });
});
