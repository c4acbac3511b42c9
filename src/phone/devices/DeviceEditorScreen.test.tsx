import { fireEvent } from '@testing-library/react-native';

import { createHomeWithDevices } from '../../../test/fixtures/createHomeWithDevices';
import { createPosition, createRoom, ROOM_ID } from '../../../test/fixtures/factories';
import {
  CAPTURE_DURATION_MS,
  performDrag,
  pressButton,
  typeSliderValue,
} from '../../../test/harness/phoneInteractions';
import { renderApps, renderPhone, type RenderedApps } from '../../../test/harness/renderApps';

const route = '/devices/floor-lamp';
const home = createHomeWithDevices(
  { 'Floor lamp': { bearingDeg: 0 }, Television: { bearingDeg: 100 }, Thermostat: {} },
  { rooms: [createRoom(), createRoom({ id: 'hall', name: 'Hall' })] },
);

async function saveLamp(apps: RenderedApps) {
  await pressButton(apps, 'Save');
  return apps.getHome().devices[0];
}

async function chooseEntity(apps: RenderedApps, name: string) {
  await pressButton(apps, /^Entity/);
  fireEvent.press(apps.phone.getByRole('radio', { name }));
}

describe('a compass drag', () => {
  function dragLampSouth(apps: RenderedApps) {
    return performDrag(apps, 'floor-lamp-node', { x: 0, y: 200 });
  }

  it('of the node sets the bearing', async () => {
    const apps = await renderPhone({ home, route });

    await dragLampSouth(apps);

    expect(await saveLamp(apps)).toMatchObject({ bearingDeg: 180, zoneWidthDeg: 30 });
  });

  it('of an edge sets the width', async () => {
    const apps = await renderPhone({ home, route });

    await performDrag(apps, 'floor-lamp-start_edge', { x: -200, y: 0 });

    expect(await saveLamp(apps)).toMatchObject({ bearingDeg: 0, zoneWidthDeg: 90 });
  });

  it('plays a haptic step', async () => {
    const apps = await renderPhone({ home, route });

    await dragLampSouth(apps);

    expect(apps.phoneServices.hapticEvents).toEqual(['drag_step']);
  });

  it('writes nothing to storage or the link before Save', async () => {
    const apps = await renderPhone({ home, route });
    const setString = jest.spyOn(apps.phoneServices.storage, 'setString');
    const sendMessage = jest.spyOn(apps.link.phoneEnd, 'sendMessage');

    await dragLampSouth(apps);
    await apps.advanceTime(2_000);

    expect(apps.phone.getByLabelText(/^Bearing: 180°/)).toBeOnTheScreen();
    expect(setString).not.toHaveBeenCalled();
    expect(sendMessage).not.toHaveBeenCalled();
  });
});

describe('Point now', () => {
  it('sets the bearing and centers the pitch band', async () => {
    const apps = await renderApps({ home, route });

    await pressButton(apps, 'Point now');
    await apps.aimAt({ headingDeg: 240, pitchDeg: 20 }, CAPTURE_DURATION_MS);

    expect(await saveLamp(apps)).toMatchObject({
      bearingDeg: 240,
      pitchMinDeg: -10,
      pitchMaxDeg: 50,
    });
  });

  it('offers an overhead zone above 65° of pitch', async () => {
    const apps = await renderApps({ home, route });

    await pressButton(apps, 'Point now');
    await apps.aimAt({ pitchDeg: 75 }, CAPTURE_DURATION_MS);
    await pressButton(apps, 'Use tilt alone');

    expect(await saveLamp(apps)).toMatchObject({ isOverhead: true });
  });
});

describe('Device Editor', () => {
  it('warns of an overlap', async () => {
    const apps = await renderPhone({ home, route });

    await typeSliderValue(apps, 'Bearing', '78');

    expect(apps.phone.getByText('Overlaps Television by 8°')).toBeOnTheScreen();
  });

  it('saves a zone that overlaps another', async () => {
    const apps = await renderPhone({ home, route });

    await typeSliderValue(apps, 'Bearing', '78');

    expect(await saveLamp(apps)).toMatchObject({ bearingDeg: 78 });
  });

  it('refuses a lowest tilt that is not below the highest', async () => {
    const apps = await renderPhone({ home, route });

    await typeSliderValue(apps, 'Lowest tilt', '30');
    await pressButton(apps, 'Save');

    expect(apps.phone.getByText('The lowest tilt must be below the highest.')).toBeOnTheScreen();
    expect(apps.getHome()).toEqual(home);
  });

  it('marks a device without a bearing', async () => {
    const { phone } = await renderPhone({ home, route: '/devices/thermostat' });

    expect(phone.getByText('Needs a direction')).toBeOnTheScreen();
  });

  it.each([
    ['Enabled', { enabled: false }],
    ['Hold to confirm', { requiresHold: true }],
    ['Overhead', { isOverhead: true }],
  ])('saves the switch %s', async (name, expectedFields) => {
    const apps = await renderPhone({ home, route });

    fireEvent.press(apps.phone.getByRole('switch', { name }));

    expect(await saveLamp(apps)).toMatchObject(expectedFields);
  });

  it('renames the reference although a keystroke matches another device name', async () => {
    const rooms = [createRoom({ referenceHeadingDeg: 0, referenceName: 'Floor lamp' })];
    const apps = await renderPhone({ home: { ...home, rooms }, route });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Television');
    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Television lamp');
    await pressButton(apps, 'Save');

    expect(apps.getHome().rooms[0]?.referenceName).toBe('Television lamp');
  });

  it('moves the device to another room', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, /^Room/);
    fireEvent.press(apps.phone.getByRole('radio', { name: 'Hall' }));

    expect(await saveLamp(apps)).toMatchObject({ roomId: 'hall' });
  });

  it('edits only the zone of the selected position', async () => {
    const positions = [createPosition({ id: 'sofa' })];
    const apps = await renderPhone({
      home: { ...home, positions },
      route: `${route}?positionId=sofa`,
    });

    await typeSliderValue(apps, 'Bearing', '45');

    expect(await saveLamp(apps)).toMatchObject({ bearingDeg: 0 });
    expect(apps.getHome().positions[0]?.zonesByDeviceId['floor-lamp']?.bearingDeg).toBe(45);
  });

  it('warns that another kind of entity resets the actions', async () => {
    const apps = await renderPhone({ home, route });

    await chooseEntity(apps, 'Radio');

    expect(apps.phone.getByText(/saving resets its actions/)).toBeOnTheScreen();
  });

  it('deletes the device after a confirmation', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, 'Delete device');
    await pressButton(apps, 'Delete');

    expect(apps.getHome().devices.map(({ id }) => id)).toEqual(['television', 'thermostat']);
  });

  it('asks before it discards unsaved changes', async () => {
    const apps = await renderPhone({ home, route });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Corner lamp');
    await pressButton(apps, 'Back');

    expect(apps.phone.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('leads to Action Mapping', async () => {
    const apps = await renderPhone({ home, route });

    await pressButton(apps, /^Actions/);

    expect(apps.phone.getByRole('heading', { name: 'Actions' })).toBeOnTheScreen();
  });

  it('labels west with O in Spanish', async () => {
    const { phone } = await renderPhone({ home, route, settings: { language: 'es' } });

    expect(phone.getByText('O')).toBeOnTheScreen();
  });
});

describe('a new device', () => {
  const newDeviceRoute = `/devices/new?roomId=${ROOM_ID}`;

  it('is refused without an entity', async () => {
    const apps = await renderPhone({ home, route: newDeviceRoute });

    fireEvent.changeText(apps.phone.getByLabelText('Name'), 'Corner lamp');
    await pressButton(apps, 'Save');

    expect(apps.phone.getByText('Choose an entity.')).toBeOnTheScreen();
  });

  it('takes the name of its entity', async () => {
    const apps = await renderPhone({ home, route: newDeviceRoute });

    await chooseEntity(apps, 'Bed light');
    await pressButton(apps, 'Save');

    expect(apps.getHome().devices.at(-1)).toMatchObject({ name: 'Bed light', roomId: ROOM_ID });
  });
});
