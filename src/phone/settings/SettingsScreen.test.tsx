import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createDevice, createHome, createRoom } from '../../../test/fixtures/factories';
import { failStorageWrites } from '../../../test/harness/failStorageWrites';
import { pressButton, pressControl } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import { PALETTES } from '../../theme/tokens';

const home = createHome({ rooms: [createRoom()] });

async function renderSettings(options: RenderOptions = {}) {
  const apps = await renderPhone({ route: '/settings', home, ...options });
  return { ...apps, getSettings: () => apps.phoneRuntime.settingsStore.getState().settings };
}

describe('hub row', () => {
  it('shows that the hub is connected', async () => {
    await renderSettings();

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('shows "Check token" after a 401', async () => {
    const { phoneRuntime } = await renderSettings();
    const { connection, reportUnauthorized } = phoneRuntime.hubStore.getState();

    await act(async () => reportUnauthorized(connection!.id));

    expect(screen.getByText('Check token')).toBeOnTheScreen();
  });

  it('offers to connect instead of to disconnect when there is no hub', async () => {
    await renderSettings({ mode: 'demo' });

    expect(screen.getByText('Connect hub')).toBeOnTheScreen();
    expect(screen.queryByText('Disconnect hub')).toBeNull();
  });
});

describe('preferences', () => {
  it.each([
    ['Confirm state', { confirmState: false }],
    ['Instant snap', { instantSnap: true }],
  ])('saves the "%s" switch', async (name, expected) => {
    const apps = await renderSettings();

    await pressControl(apps, 'switch', name);

    expect(apps.getSettings()).toMatchObject(expected);
  });

  it('applies Spanish at once', async () => {
    const apps = await renderSettings();

    await pressControl(apps, 'radio', 'Español');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it.each([
    ['Light', PALETTES.light.foreground],
    ['Dark', PALETTES.dark.foreground],
  ])('applies the %s palette at once', async (name, color) => {
    const apps = await renderSettings();

    await pressControl(apps, 'radio', name);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color });
  });

  it('uses light status bar icons in the dark appearance', async () => {
    await renderSettings({ settings: { appearance: 'dark' } });

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  it('retries a failed write on request', async () => {
    const apps = await renderSettings();
    const storageSpy = failStorageWrites(apps);
    await pressControl(apps, 'switch', 'Instant snap');
    storageSpy.mockRestore();

    await pressButton(apps, 'Try again');

    expect(apps.getSettings().instantSnap).toBe(true);
  });
});

describe('demo mode', () => {
  it.each([
    ['hub', 'Start demo', true],
    ['demo', 'Leave demo', false],
    ['demo', 'Cancel', true],
  ] as const)('in %s mode, "%s" leaves demoMode %s', async (mode, buttonName, expected) => {
    const apps = await renderSettings({ mode });
    await pressControl(apps, 'switch', 'Demo mode');

    await pressButton(apps, buttonName);

    expect(apps.getSettings().demoMode).toBe(expected);
  });

  it('opens Relink when it ends on a phone with a hub and devices', async () => {
    const apps = await renderSettings({ home: createHome({ devices: [createDevice()] }) });
    await act(async () => apps.phoneRuntime.enterDemoMode());
    await pressControl(apps, 'switch', 'Demo mode');

    await pressButton(apps, 'Leave demo');

    expect(screen.getByRole('button', { name: 'Relink 1 device' })).toBeOnTheScreen();
  });
});

describe('Disconnect hub', () => {
  it('deletes the token after a confirmation', async () => {
    const apps = await renderSettings();
    await pressButton(apps, /Disconnect hub/);

    await pressButton(apps, 'Disconnect');

    expect(apps.phoneServices.secureStorage.secrets.size).toBe(0);
  });

  it('warns beforehand when the watch is out of reach', async () => {
    const apps = await renderSettings();
    await act(async () => apps.link.setPeerState('out_of_reach'));

    await pressButton(apps, /Disconnect hub/);

    expect(screen.getByText(/Your watch is out of reach/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function deleteAllDataWithoutWatch() {
    const apps = await renderSettings();
    await act(async () => apps.link.setPeerState('out_of_reach'));
    await pressButton(apps, /Delete all data/);
    await pressButton(apps, 'Delete everything');
    await apps.advanceTime(0);
    return apps;
  }

  it('keeps the home when cancelled', async () => {
    const apps = await renderSettings();
    await pressButton(apps, /Delete all data/);

    await pressButton(apps, 'Cancel');

    expect(apps.getHome()).toEqual(home);
  });

  it('says on Welcome that an unreachable watch is not cleared yet', async () => {
    await deleteAllDataWithoutWatch();

    expect(screen.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen();
    expect(screen.getByText('Your watch isn’t cleared yet')).toBeOnTheScreen();
  });

  it('removes that notice once the watch has reconnected', async () => {
    const { link, advanceTime } = await deleteAllDataWithoutWatch();

    await act(async () => link.setPeerState('reachable'));
    await advanceTime(100);

    expect(screen.queryByText('Your watch isn’t cleared yet')).toBeNull();
  });
});

describe('About', () => {
  it.each(['Version 1.0.0', 'No ads, no tracking'])('shows "%s"', async (text) => {
    const apps = await renderSettings();

    await pressButton(apps, /About and privacy/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
