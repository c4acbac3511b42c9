import { act, fireEvent } from '@testing-library/react-native';

import { createDevice, createHome } from '../../../test/fixtures/factories';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import { PROTOCOL_VERSION } from '../../core/link/frames';
import { ACK_TIMEOUT_MS, MAX_SYNC_ATTEMPT_COUNT } from '../runtime/syncTransfer';

const HOME = createHome({ devices: [createDevice(), createDevice()] });
const ALL_ATTEMPTS_MS = ACK_TIMEOUT_MS * MAX_SYNC_ATTEMPT_COUNT;

function renderWatchLink(options?: RenderOptions) {
  return renderPhone({ home: HOME, route: '/watch-link', ...options });
}

describe('Watch Link', () => {
  it.each([
    ['none', 'Not paired'],
    ['app_missing', 'Tino isn’t on the watch'],
    ['out_of_reach', 'Out of reach'],
    ['reachable', 'Up to date'],
  ] as const)('shows peer state %s as "%s"', async (peerState, expectedLabel) => {
    const { phone } = await renderWatchLink({ peerState });

    expect(phone.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('lists the install steps without a watch', async () => {
    const { phone } = await renderWatchLink({ peerState: 'none' });

    expect(phone.getByText('Install Tino on the watch')).toBeOnTheScreen();
  });

  it('disables Sync now while the watch is out of reach', async () => {
    const { phone } = await renderWatchLink({ peerState: 'out_of_reach' });

    expect(phone.getByRole('button', { name: 'Sync now' })).toBeDisabled();
  });

  it('shows the counts that the watch holds', async () => {
    const { phone } = await renderWatchLink();

    expect(phone.getByLabelText('1 Room')).toBeOnTheScreen();
    expect(phone.getByLabelText('2 Devices')).toBeOnTheScreen();
  });

  it('shows the route of the watch', async () => {
    const { phone, watchRuntime } = await renderWatchLink();

    await act(async () => watchRuntime.setActive(true));

    expect(phone.getByText('Direct')).toBeOnTheScreen();
  });

  it.each([
    [200, '200 Hz'],
    [25, /may miss some snaps/],
  ])('describes a sensor rate of %i Hz with %s', async (sampleRateHz, expectedText) => {
    const { phone, watchRuntime } = await renderWatchLink();

    await act(async () => watchRuntime.reportSensors({ availability: 'all', sampleRateHz }));

    expect(phone.getByText(expectedText)).toBeOnTheScreen();
  });

  it('updates the last sync time on Sync now', async () => {
    const { phone, advanceTime } = await renderWatchLink();
    jest.setSystemTime(new Date(2027, 0, 8, 21, 42));

    fireEvent.press(phone.getByRole('button', { name: 'Sync now' }));
    await advanceTime(0);

    expect(phone.getByText(/9:42/)).toBeOnTheScreen();
  });

  it.each([
    [0, 'Syncing…'],
    [ALL_ATTEMPTS_MS, 'Sync failed'],
  ])('shows a sync without an answer after %i ms as "%s"', async (durationMs, expectedLabel) => {
    const { phone, watchRuntime, advanceTime } = await renderWatchLink();
    watchRuntime.dispose();

    fireEvent.press(phone.getByRole('button', { name: 'Sync now' }));
    await advanceTime(durationMs);

    expect(phone.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows a watch that has never answered as never synced', async () => {
    const { phone, link, watchRuntime, advanceTime } = await renderWatchLink({ peerState: 'none' });
    watchRuntime.dispose();

    act(() => link.setPeerState('reachable'));
    await advanceTime(ALL_ATTEMPTS_MS);

    expect(phone.getByText('Never synced')).toBeOnTheScreen();
  });

  it.each([
    [PROTOCOL_VERSION + 1, 'Update Tino on this phone'],
    [PROTOCOL_VERSION - 1, 'Update Tino on the watch'],
  ])('shows a watch with protocol version %i as "%s"', async (protocolVersion, expectedLabel) => {
    const { phone, link } = await renderWatchLink();

    await act(() => link.watchEnd.sendMessage(JSON.stringify({ protocolVersion })));

    expect(phone.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('offers Connect hub in place of Sync now while the sync needs a hub', async () => {
    const { phone, phoneRuntime } = await renderWatchLink();

    act(() => phoneRuntime.syncStore.setState({ syncState: 'needs_hub' }));

    expect(phone.getByRole('button', { name: 'Connect hub' })).toBeOnTheScreen();
  });

  it('is translated to Spanish', async () => {
    const { phone } = await renderWatchLink({ settings: { language: 'es' } });

    expect(phone.getByRole('button', { name: 'Sincronizar ahora' })).toBeOnTheScreen();
  });
});

describe('the watch status bar', () => {
  it('names the room and the age of the last sync', async () => {
    const { phone } = await renderPhone({ home: HOME });

    expect(phone.getByText('Living room · Synced just now')).toBeOnTheScreen();
  });

  it('keeps the age current', async () => {
    const { phone, advanceTime } = await renderPhone({ home: HOME });

    await advanceTime(61_000);

    expect(phone.getByText(/Synced 1 min ago/)).toBeOnTheScreen();
  });

  it('follows the reachability of the watch', async () => {
    const { phone, link } = await renderPhone({ home: HOME });

    await act(async () => link.setPeerState('out_of_reach'));

    expect(phone.getByRole('button', { name: 'Pixel Watch 3, Out of reach' })).toBeOnTheScreen();
  });

  it('opens Watch Link', async () => {
    const { phone, advanceTime } = await renderPhone({ home: HOME });

    fireEvent.press(phone.getByRole('button', { name: /^Pixel Watch 3/ }));
    await advanceTime(0);

    expect(phone.getByRole('heading', { name: 'Watch link' })).toBeOnTheScreen();
  });
});
