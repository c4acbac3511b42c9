import { fireEvent } from '@testing-library/react-native';

import { createHomeWithDevices } from '../../../test/fixtures/createHomeWithDevices';
import { ROOM_ID } from '../../../test/fixtures/factories';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone } from '../../../test/harness/renderApps';

const route = '/unassigned';
const home = createHomeWithDevices({ 'Floor lamp': { roomId: null } });

describe('Unassigned', () => {
  it('assigns a device to the chosen room', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, 'Assign Floor lamp to a room');
    fireEvent.press(apps.phone.getByRole('radio', { name: 'Living room' }));
    await apps.advanceTime(0);

    expect(apps.getHome().devices[0]?.roomId).toBe(ROOM_ID);
  });

  it('offers to add a room when there is none', async () => {
    const { phone } = await renderPhone({ home: { ...home, rooms: [] }, route });

    expect(phone.getByText('Add a room, then assign these devices to it.')).toBeOnTheScreen();
  });

  it('says so when every device has a room', async () => {
    const { phone } = await renderPhone({ home: createHomeWithDevices({ Radio: {} }), route });

    expect(phone.getByText('Every device has a room')).toBeOnTheScreen();
  });
});
