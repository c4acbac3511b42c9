import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';

import { EMPTY_ROOM, LAMP, LIVE_HOME } from '../../../test/fixtures/liveHome';
import { renderWatch } from '../../../test/harness/renderApps';
import { createProfile } from '../../../test/synthetic/syntheticTraining';
import { HOLD_DURATION_MS } from '../../core/live/liveState';
import { WatchApp } from '../WatchApp';
import { IDLE_TIMEOUT_MS } from './liveSession';

it('shows "No device" outside every zone', async () => {
  const { watch, aimAt } = await renderWatch({ home: LIVE_HOME });

  await aimAt({ headingDeg: 20 });

  expect(watch.getByText('No device')).toBeOnTheScreen();
});

it('shows the new state after a tap on the engaged device', async () => {
  const { watch, aimAt, advanceTime } = await renderWatch({ home: LIVE_HOME });
  await aimAt({ headingDeg: 90 });

  fireEvent.press(watch.getByText('Floor lamp'));
  await advanceTime(0);

  expect(watch.getByText(/^On/)).toBeOnTheScreen();
});

it.each([
  ['timeout', 'Sending…'],
  ['unreachable', 'Hub unreachable'],
  ['unauthorized', 'Check token'],
  ['bad_request', 'Hub refused the action'],
] as const)('shows the hub failure %s as "%s"', async (failure, expectedText) => {
  const { watch, hub, aimAt, performGesture } = await renderWatch({ home: LIVE_HOME });
  await aimAt({ headingDeg: 90 });
  hub.setFailure(failure);

  await performGesture('snap');

  expect(watch.getByText(expectedText)).toBeOnTheScreen();
});

it('does not invite a snap at a device without mappings', async () => {
  const { watch, aimAt } = await renderWatch({ home: { ...LIVE_HOME, mappings: [] } });

  await aimAt({ headingDeg: 90 });

  expect(watch.getByText('No actions yet')).toBeOnTheScreen();
});

it('shows "No action" for a gesture without a mapping', async () => {
  const { watch, aimAt, performGesture } = await renderWatch({ home: LIVE_HOME });
  await aimAt({ headingDeg: 90 });

  await performGesture('flick_up');

  expect(watch.getByText('No action')).toBeOnTheScreen();
});

it.each([
  { kind: 'snap' as const, expectedCount: 0 },
  { kind: 'flick_up' as const, expectedCount: 1 },
])(
  'shows "Untrained" $expectedCount times after a $kind when only the snap is trained',
  async ({ kind, expectedCount }) => {
    const home = { ...LIVE_HOME, profiles: [createProfile('snap')] };
    const { watch, aimAt, performGesture } = await renderWatch({ home });
    await aimAt({ headingDeg: 90 });

    await performGesture(kind);

    expect(watch.queryAllByText('Untrained')).toHaveLength(expectedCount);
  },
);

it('offers the previous device as a separate button', async () => {
  const { watch, hub, aimAt, advanceTime } = await renderWatch({ home: LIVE_HOME });
  await aimAt({ headingDeg: 90 });
  await aimAt({ headingDeg: 150 });

  fireEvent.press(watch.getByRole('button', { name: 'Previous device: Floor lamp' }));
  await advanceTime(0);

  expect(hub.listServiceCalls()).toMatchObject([{ entityId: LAMP.entityId }]);
});

it('opens a garage door after a press and hold', async () => {
  const { watch, hub, aimAt, advanceTime, performGesture } = await renderWatch({ home: LIVE_HOME });
  await aimAt({ headingDeg: 270 });
  await performGesture('snap');

  await userEvent.longPress(watch.getByText('Hold to confirm'), { duration: HOLD_DURATION_MS });
  await advanceTime(0);

  expect(hub.listServiceCalls()).toMatchObject([{ service: 'cover.open_cover' }]);
});

it('names the route through the phone when the watch has no network', async () => {
  const { watch, watchServices } = await renderWatch({ home: LIVE_HOME });

  await act(async () => watchServices.network.setConnected(false));

  expect(
    watch.getByRole('button', { name: /Living room, connected through the phone/ }),
  ).toBeOnTheScreen();
});

it.each([
  { options: { mode: 'none' as const }, expectedText: 'Not set up yet' },
  { options: {}, expectedText: 'No rooms yet' },
  {
    options: { home: LIVE_HOME, watchPreferences: { roomId: EMPTY_ROOM.id } },
    expectedText: 'Empty room',
  },
  {
    options: { home: { ...LIVE_HOME, devices: [{ ...LAMP, bearingDeg: null }], mappings: [] } },
    expectedText: 'No directions',
  },
  {
    options: { home: LIVE_HOME, settings: { language: 'es' as const } },
    expectedText: 'Sin dispositivo',
  },
  { options: { watchStorage: { snapshot: '{' } }, expectedText: 'Couldn’t read saved data' },
])('starts with "$expectedText"', async ({ options, expectedText }) => {
  const { watch } = await renderWatch(options);

  expect(watch.getByText(expectedText)).toBeOnTheScreen();
});

it('says which app to update after a protocol mismatch', async () => {
  const { watch, watchRuntime } = await renderWatch({ home: LIVE_HOME });

  act(() => watchRuntime.routeStore.setState({ appToUpdate: 'phone' }));

  expect(watch.getByText('Update Tino on your phone')).toBeOnTheScreen();
});

it('resumes from idle on a tap', async () => {
  const { watch, watchServices } = await renderWatch({ home: LIVE_HOME });
  await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS));

  await userEvent.press(watch.getByText('Tap to resume'));

  expect(watchServices.sensors.getSubscriberCount()).toBe(1);
});

it.each([
  { motion: 'within the engaged zone', startHeadingDeg: 90, headingsDeg: [80, 100, 85] },
  { motion: 'across a zone without engaging it', startHeadingDeg: 20, headingsDeg: [120, 20] },
])('does not render while the arm moves $motion', async ({ startHeadingDeg, headingsDeg }) => {
  const { watchRuntime, aimAt } = await renderWatch({ home: LIVE_HOME });
  const onRender = jest.fn();
  screen.unmount();
  render(
    <Profiler id="watch" onRender={onRender}>
      <WatchApp runtime={watchRuntime} />
    </Profiler>,
  );
  await aimAt({ headingDeg: startHeadingDeg });
  const renderCount = onRender.mock.calls.length;

  for (const headingDeg of headingsDeg) await aimAt({ headingDeg });

  expect(renderCount).toBeGreaterThan(0);
  expect(onRender).toHaveBeenCalledTimes(renderCount);
});
