import { fireEvent } from '@testing-library/react-native';

import { createHomeWithDevices } from '../../../test/fixtures/createHomeWithDevices';
import { createDevice, createHome, createRoom, ROOM_ID } from '../../../test/fixtures/factories';
import { performDrag, pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderedApps } from '../../../test/harness/renderApps';

const home = createHomeWithDevices({ 'Floor lamp': { bearingDeg: 60 }, Television: {} });

function swipeRoom(apps: RenderedApps) {
  return performDrag(apps, `${ROOM_ID}-swipe`, { x: -120, y: 0 });
}

describe('Rooms without a room', () => {
  it('opens a new room from Add room', async () => {
    const apps = await renderPhone();

    await pressButton(apps, 'Add room');

    expect(apps.phone.getByRole('heading', { name: 'New room' })).toBeOnTheScreen();
  });

  it('does not offer the sample home outside demo mode', async () => {
    const { phone } = await renderPhone();

    expect(phone.getByText('No rooms yet')).toBeOnTheScreen();
    expect(phone.queryByText('Load a sample home')).toBeNull();
  });

  it('loads the sample home in demo mode', async () => {
    const apps = await renderPhone({ mode: 'demo' });

    await pressButton(apps, 'Load a sample home');

    expect(apps.phone.getByRole('button', { name: /^Living room, / })).toBeOnTheScreen();
  });
});

describe('Rooms', () => {
  it('counts the devices that need a direction', async () => {
    const { phone } = await renderPhone({ home });

    expect(phone.getByText('1 needs a direction')).toBeOnTheScreen();
  });

  it('offers the Live face in demo mode', async () => {
    const { phone } = await renderPhone({ home, mode: 'demo' });

    expect(phone.getByRole('button', { name: /^Try it without a watch/ })).toBeOnTheScreen();
  });

  it('shows the counts in Spanish', async () => {
    const { phone } = await renderPhone({ home, settings: { language: 'es' } });

    expect(phone.getByText('1 habitación · 2 dispositivos')).toBeOnTheScreen();
  });

  it('keeps a swiped room when the confirmation is cancelled', async () => {
    const apps = await renderPhone({ home });

    await swipeRoom(apps);
    await pressButton(apps, 'Cancel');

    expect(apps.getHome()).toEqual(home);
  });

  it('lists the devices of a deleted room as unassigned', async () => {
    const apps = await renderPhone({ home });

    await swipeRoom(apps);
    await pressButton(apps, 'Delete');

    expect(apps.phone.getByText('2 devices need a room')).toBeOnTheScreen();
  });

  it('offers the deletion as a screen reader action', async () => {
    const { phone } = await renderPhone({ home });

    fireEvent(phone.getByLabelText('Living room, 2 devices'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(phone.getByRole('heading', { name: 'Delete Living room?' })).toBeOnTheScreen();
  });

  it('mounts only the visible cards of 100 rooms', async () => {
    const rooms = Array.from({ length: 100 }, (_, index) => createRoom({ id: `room-${index}` }));
    const devices = rooms.flatMap((room) =>
      Array.from({ length: 10 }, () => createDevice({ roomId: room.id })),
    );

    const { phone } = await renderPhone({ home: createHome({ rooms, devices }) });

    expect(phone.getAllByText('10 devices').length).toBeLessThan(20);
  });
});
