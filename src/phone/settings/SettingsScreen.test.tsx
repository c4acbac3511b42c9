import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createHome, createRoom } from '../../../test/fixtures/factories';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import { PALETTES } from '../../theme/tokens';

const home = createHome({ rooms: [createRoom()] });

async function renderSettings(options: RenderOptions = {}) {
  const apps = await renderPhone({ route: '/settings', home, ...options });
  return { ...apps, getSettings: () => apps.phoneRuntime.settingsStore.getState().settings };
}

function pressControl(role: string, name: string | RegExp) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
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
    const { getSettings } = await renderSettings();

    await pressControl('switch', name);

    expect(getSettings()).toMatchObject(expected);
  });

  it('applies Spanish at once', async () => {
    await renderSettings();

    await pressControl('radio', 'Español');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it.each([
    ['Light', PALETTES.light.foreground],
    ['Dark', PALETTES.dark.foreground],
  ])('applies the %s palette at once', async (name, color) => {
    await renderSettings();

    await pressControl('radio', name);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color });
  });

  it('uses light status bar icons in the dark appearance', async () => {
    await renderSettings({ settings: { appearance: 'dark' } });

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  it('retries a failed write on request', async () => {
    const { phoneServices, getSettings } = await renderSettings();
    jest.spyOn(phoneServices.storage, 'setString').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await pressControl('switch', 'Instant snap');

    await pressControl('button', 'Try again');

    expect(getSettings().instantSnap).toBe(true);
  });
});

describe('demo mode', () => {
  it.each([
    ['hub', 'Start demo', true],
    ['demo', 'Leave demo', false],
    ['demo', 'Cancel', true],
  ] as const)('in %s mode, "%s" leaves demoMode %s', async (mode, buttonName, expected) => {
    const { getSettings } = await renderSettings({ mode });
    await pressControl('switch', 'Demo mode');

    await pressControl('button', buttonName);

    expect(getSettings().demoMode).toBe(expected);
  });
});

describe('Disconnect hub', () => {
  it('deletes the token after a confirmation', async () => {
    const { phoneServices } = await renderSettings();
    await pressControl('button', /Disconnect hub/);

    await pressControl('button', 'Disconnect');

    expect(phoneServices.secureStorage.secrets.size).toBe(0);
  });

  it('warns beforehand when the watch is out of reach', async () => {
    const { link } = await renderSettings();
    await act(async () => link.setPeerState('out_of_reach'));

    await pressControl('button', /Disconnect hub/);

    expect(screen.getByText(/Your watch is out of reach/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function deleteAllDataWithoutWatch() {
    const apps = await renderSettings();
    await act(async () => apps.link.setPeerState('out_of_reach'));
    await pressControl('button', /Delete all data/);
    await pressControl('button', 'Delete everything');
    await apps.advanceTime(0);
    return apps;
  }

  it('keeps the home when cancelled', async () => {
    const { getHome } = await renderSettings();
    await pressControl('button', /Delete all data/);

    await pressControl('button', 'Cancel');

    expect(getHome()).toEqual(home);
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
    await renderSettings();

    await pressControl('button', /About and privacy/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
