import { fireEvent } from '@testing-library/react-native';

import { createHomeWithDevices } from '../../../test/fixtures/createHomeWithDevices';
import { createMapping, createPosition, ROOM_ID } from '../../../test/fixtures/factories';
import { failStorageWrites } from '../../../test/harness/failStorageWrites';
import {
  CAPTURE_DURATION_MS,
  pressButton,
  typeSliderValue,
} from '../../../test/harness/phoneInteractions';
import { renderApps, renderPhone } from '../../../test/harness/renderApps';

const route = `/rooms/${ROOM_ID}`;
const home = createHomeWithDevices({
  'Floor lamp': { bearingDeg: 60 },
  Television: { bearingDeg: 120 },
  Radio: { roomId: null },
});

describe('a new room', () => {
  it('is saved under its normalized name', async () => {
    const apps = await renderPhone({ route: '/rooms/new' });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), '  Home   office ');
    await pressButton(apps, 'Save');

    expect(apps.getHome().rooms).toMatchObject([{ name: 'Home office' }]);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('is refused with the name %j', async (name, expectedMessage) => {
    const apps = await renderPhone({ route: '/rooms/new' });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), name);
    await pressButton(apps, 'Save');

    expect(apps.phone.getByText(expectedMessage)).toBeOnTheScreen();
    expect(apps.getHome().rooms).toEqual([]);
  });

  it('reports a storage failure', async () => {
    const apps = await renderPhone({ route: '/rooms/new' });
    failStorageWrites(apps);

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Office');
    await pressButton(apps, 'Save');

    expect(apps.phone.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('keeps its draft when storage fails', async () => {
    const apps = await renderPhone({ route: '/rooms/new' });
    failStorageWrites(apps);

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Office');
    await pressButton(apps, 'Save');

    expect(apps.phone.getByLabelText('Name')).toHaveDisplayValue('Office');
  });
});

describe('Room Editor', () => {
  it('saves a typed reference heading', async () => {
    const apps = await renderPhone({ home, route });

    await typeSliderValue(apps, 'Reference heading', '90°');
    await pressButton(apps, 'Save');

    expect(apps.getHome().rooms[0]?.referenceHeadingDeg).toBe(90);
  });

  it('saves a reference heading from Point now', async () => {
    const apps = await renderApps({ home, route });

    await pressButton(apps, 'Point now');
    await apps.aimAt({ headingDeg: 200 }, CAPTURE_DURATION_MS);
    await pressButton(apps, 'Save');

    expect(apps.getHome().rooms[0]?.referenceHeadingDeg).toBe(200);
  });

  it('saves the name of the landmark', async () => {
    const apps = await renderPhone({ home, route });
    await typeSliderValue(apps, 'Reference heading', '90');

    await pressButton(apps, 'Name the landmark');
    fireEvent.changeText(apps.phone.getByPlaceholderText('For example, Window'), 'Bookcase');
    await pressButton(apps, 'Done');
    await pressButton(apps, 'Save');

    expect(apps.getHome().rooms[0]?.referenceName).toBe('Bookcase');
  });

  it('saves fitted zones', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, 'Fit zones');
    await pressButton(apps, 'Save');

    expect(apps.getHome().devices.map((device) => device.zoneWidthDeg)).toEqual([60, 60, 30]);
  });

  it('adds an unassigned device', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, 'Add devices');
    await pressButton(apps, 'Unassigned');
    fireEvent.press(apps.phone.getByRole('checkbox', { name: 'Radio' }));
    await pressButton(apps, 'Add 1 device');
    await pressButton(apps, 'Save');

    expect(apps.getHome().devices.at(-1)?.roomId).toBe(ROOM_ID);
  });

  it('deletes the room without a gesture', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, 'Delete room');
    await pressButton(apps, 'Delete');

    expect(apps.phone.getByText('No rooms yet')).toBeOnTheScreen();
  });

  it('discards unsaved changes after a confirmation', async () => {
    const apps = await renderPhone({ home, route });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Lounge');
    await pressButton(apps, 'Back');
    await pressButton(apps, 'Discard');

    expect(apps.phone.getByLabelText('Living room, 2 devices')).toBeOnTheScreen();
  });

  it('saves its changes before it opens a device', async () => {
    const apps = await renderPhone({ home, route });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Lounge');
    await pressButton(apps, /Floor lamp/);
    await pressButton(apps, 'Save and continue');

    expect(apps.phone.getByText('Lounge · light.floor_lamp')).toBeOnTheScreen();
  });

  it('reports a deleted room', async () => {
    const { phone } = await renderPhone({ home, route: '/rooms/attic' });

    expect(phone.getByText('This room was deleted')).toBeOnTheScreen();
  });
});

describe('positions', () => {
  const homeWithSofa = { ...home, positions: [createPosition({ name: 'Sofa' })] };

  it('are hidden in a room with one position', async () => {
    const { phone } = await renderPhone({ home, route });

    expect(phone.queryByRole('radio')).toBeNull();
  });

  it('start without directions', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, /^Add position/);
    fireEvent.changeText(apps.phone.getByPlaceholderText('For example, Sofa'), 'Door');
    await pressButton(apps, 'Done');

    expect(apps.phone.getAllByText('Needs a direction')).toHaveLength(2);
  });

  it('can be renamed', async () => {
    const apps = await renderPhone({ home: homeWithSofa, route });

    await pressButton(apps, 'Rename Sofa');
    fireEvent.changeText(apps.phone.getByDisplayValue('Sofa'), 'Armchair');
    await pressButton(apps, 'Done');
    await pressButton(apps, 'Save');

    expect(apps.getHome().positions).toMatchObject([{ name: 'Armchair' }]);
  });

  it('can be deleted', async () => {
    const apps = await renderPhone({ home: homeWithSofa, route });

    await pressButton(apps, 'Delete Sofa');
    await pressButton(apps, 'Delete position');
    await pressButton(apps, 'Save');

    expect(apps.getHome().positions).toEqual([]);
  });
});

it('marks only the devices without mappings as having no actions', async () => {
  const mappings = [createMapping({ deviceId: home.devices[0].id })];

  const { phone } = await renderPhone({ home: { ...home, mappings }, route });

  expect(phone.getByRole('button', { name: /No actions/ })).toHaveTextContent(/Television/);
});
