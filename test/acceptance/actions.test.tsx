import { fireEvent, userEvent } from '@testing-library/react-native';

import { createHome, createMapping } from '../fixtures/factories';
import { LAMP } from '../fixtures/liveHome';
import { pressButton } from '../harness/phoneInteractions';
import { renderApps, type RenderedApps } from '../harness/renderApps';
import {
  DOUBLE_SNAP_GAPS_MS,
  recordDoubleSnaps,
  startRecording,
} from '../harness/trainingInteractions';

const home = createHome({
  devices: [LAMP],
  mappings: [
    createMapping({ deviceId: LAMP.id, trigger: 'snap', service: 'light.toggle' }),
    createMapping({ deviceId: LAMP.id, trigger: 'double_snap', service: 'light.turn_off' }),
  ],
});

let apps: RenderedApps;

describe('6. Single snap', () => {
  beforeEach(async () => {
    apps = await renderApps({ home });
    await apps.aimAt({ headingDeg: 90 });
    await apps.performGesture('snap');
  });

  it('sends one toggle for the engaged entity', () => {
    expect(apps.hub.listServiceCalls()).toEqual([
      { service: 'light.toggle', entityId: 'light.floor_lamp', data: {} },
    ]);
  });

  it('vibrates once', () => {
    expect(apps.watchServices.vibrationPulseCounts).toEqual([1]);
  });

  it('logs an ok entry', () => {
    expect(apps.getLogEntries()).toMatchObject([{ trigger: 'snap', result: 'ok' }]);
  });

  it("shows the new state in the phone's Activity", async () => {
    await apps.openRoute('/activity');

    expect(apps.phone.getByText(/^On · /)).toBeOnTheScreen();
  });
});

describe('7. Double snap', () => {
  beforeEach(async () => {
    apps = await renderApps({ home, route: '/training' });
    await pressButton(apps, /Double snap/);
    await startRecording(apps);
    await recordDoubleSnaps(apps, DOUBLE_SNAP_GAPS_MS);
  });

  it('trains a window of 220–380 ms from gaps with mean 300 and sd 40', () => {
    expect(apps.phone.getByText('220–380 ms')).toBeOnTheScreen();
  });

  it('fires only the double action at a 300 ms gap', async () => {
    await pressButton(apps, 'Save');
    await apps.aimAt({ headingDeg: 90 }, 3_000);

    await apps.performGesture('double_snap', { gapMs: 300 });
    await apps.advanceTime(1_000);

    expect(apps.hub.listServiceCalls()).toMatchObject([{ service: 'light.turn_off' }]);
  });
});

describe('8. Timeout', () => {
  beforeEach(async () => {
    apps = await renderApps({ home });
    await apps.aimAt({ headingDeg: 90 });
    apps.hub.setFailure('timeout');
    await apps.performGesture('snap');
    await apps.advanceTime(5_000);
  });

  it('shows "Hub unreachable" after 5 s', () => {
    expect(apps.watch.getByText('Hub unreachable')).toBeOnTheScreen();
  });

  it('vibrates twice', () => {
    expect(apps.watchServices.vibrationPulseCounts).toEqual([2]);
  });

  it('logs an offline entry', () => {
    expect(apps.getLogEntries()).toMatchObject([{ result: 'offline' }]);
  });

  it('does not retry when the hub is back', async () => {
    apps.hub.setFailure(null);

    await apps.advanceTime(40_000);

    expect(apps.hub.listServiceCalls()).toHaveLength(1);
  });
});

describe('9. Demo', () => {
  beforeEach(async () => {
    apps = await renderApps({
      mode: 'demo',
      home: createHome({ devices: [LAMP] }),
      route: `/devices/${LAMP.id}/actions`,
    });
    await pressButton(apps, /^Tap/);
    fireEvent.press(apps.phone.getByRole('radio', { name: /^Turn on or off/ }));
    await pressButton(apps, 'Save');
    await apps.aimAt({ headingDeg: 90 });
  });

  async function tapWatch() {
    await userEvent.press(apps.watch.getByTestId('live-face'));
    await apps.advanceTime(0);
  }

  function getSimulatedState() {
    return apps.phoneRuntime.demoStore.getState().entities[0].state;
  }

  it('flips the simulated state', async () => {
    const initialState = getSimulatedState();

    await tapWatch();

    expect([initialState, getSimulatedState()]).toEqual(['off', 'on']);
  });

  it('logs a demo entry', async () => {
    await tapWatch();

    expect(apps.getLogEntries()).toMatchObject([{ trigger: 'tap', result: 'demo' }]);
  });

  it('makes no network request', async () => {
    await tapWatch();

    expect(apps.hub.requests).toEqual([]);
  });
});
