import { fireEvent } from '@testing-library/react-native';

import { createHome, ROOM_ID } from '../fixtures/factories';
import { LAMP, LIVE_HOME, TELEVISION } from '../fixtures/liveHome';
import { TEST_HUB_CREDENTIALS } from '../harness/createTestHub';
import { performDrag, pressButton } from '../harness/phoneInteractions';
import { renderApps, type RenderedApps } from '../harness/renderApps';

let apps: RenderedApps;

describe('1. Empty start', () => {
  it('opens the demo on "No rooms yet" with the Add button', async () => {
    apps = await renderApps({ mode: 'none' });

    await pressButton(apps, 'Try demo');

    expect(apps.phone.getByText('No rooms yet')).toBeOnTheScreen();
    expect(apps.phone.getByRole('button', { name: 'Add room' })).toBeOnTheScreen();
  });
});

describe('2. Bad token', () => {
  const { baseUrl } = TEST_HUB_CREDENTIALS;

  beforeEach(async () => {
    apps = await renderApps({ mode: 'none' });
    await pressButton(apps, 'Connect hub');
    fireEvent.changeText(apps.phone.getByLabelText('Hub address'), baseUrl);
    fireEvent.changeText(apps.phone.getByLabelText('Access token'), 'wrong-token');
    await pressButton(apps, 'Test');
  });

  it('shows "Unauthorized"', () => {
    expect(apps.phone.getByText('Unauthorized')).toBeOnTheScreen();
  });

  it('saves neither the address nor the token', () => {
    const { storage, secureStorage } = apps.phoneServices;

    expect([...storage.values.values()].join()).not.toContain(baseUrl);
    expect(secureStorage.secrets.size).toBe(0);
  });
});

describe('3. Import', () => {
  it('creates a device with the right domain for each selected entity', async () => {
    apps = await renderApps({ route: '/import' });

    for (const name of ['Bed light', 'Floor lamp', 'Thermostat']) {
      fireEvent.changeText(apps.phone.getByRole('searchbox'), name);
      await apps.advanceTime(500);
      fireEvent.press(apps.phone.getByRole('checkbox', { name: new RegExp(`^${name}`) }));
    }
    await pressButton(apps, 'Import 3 devices');

    const domainsByEntityId = apps
      .getHome()
      .devices.map((device) => [device.entityId, device.domain]);
    expect(domainsByEntityId.sort()).toEqual([
      ['climate.thermostat', 'climate'],
      ['light.bed_light', 'light'],
      ['light.floor_lamp', 'light'],
    ]);
  });
});

describe('11. Delete room', () => {
  beforeEach(async () => {
    apps = await renderApps({ home: createHome({ devices: [LAMP, TELEVISION] }) });
    await performDrag(apps, `${ROOM_ID}-swipe`, { x: -120, y: 0 });
    await pressButton(apps, 'Delete');
  });

  it('keeps both devices without a room', () => {
    expect(apps.getHome()).toMatchObject({
      rooms: [],
      devices: [{ roomId: null }, { roomId: null }],
    });
  });

  it('lists both devices as unassigned', () => {
    expect(apps.phone.getByText('2 devices need a room')).toBeOnTheScreen();
  });
});

describe('12. Reset', () => {
  beforeEach(async () => {
    apps = await renderApps({ home: LIVE_HOME, route: '/settings' });
    await pressButton(apps, /Delete all data/);
    await pressButton(apps, 'Delete everything');
  });

  it('shows Welcome on the phone', () => {
    expect(apps.phone.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen();
  });

  it('shows "Not set up yet" on the watch', () => {
    expect(apps.watch.getByText('Not set up yet')).toBeOnTheScreen();
  });

  it.each(['phoneServices', 'watchServices'] as const)('deletes the token in %s', (device) => {
    expect(apps[device].secureStorage.secrets.size).toBe(0);
  });

  it.each(['phoneServices', 'watchServices'] as const)('deletes the home in %s', (device) => {
    const storedText = [...apps[device].storage.values.values()].join();

    expect(storedText).not.toMatch(/Living room|floor_lamp|homeassistant/);
  });
});
