import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, createHome, createMapping } from '../../../test/fixtures/factories';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone } from '../../../test/harness/renderApps';
import { clearEntityLinks } from '../../core/hub/entityLinks';

const lamp = createDevice({ name: 'Floor lamp', entityId: 'light.floor_lamp' });
const bedLight = createDevice({ name: 'Bed light', entityId: 'light.bed_light' });
const missingLamp = createDevice({ name: 'Desk lamp', entityId: 'light.removed' });
const homeWithMissingEntity = createHome({
  devices: [lamp, missingLamp],
  mappings: [createMapping({ deviceId: missingLamp.id })],
});

it('opens from the notice that Rooms shows for a missing entity', async () => {
  const apps = await renderPhone({ home: homeWithMissingEntity });

  await pressButton(apps, 'Relink');

  expect(screen.getByText('light.removed isn’t on the hub')).toBeOnTheScreen();
});

it('restores every link that the demo cleared in one tap', async () => {
  const home = createHome({ devices: [lamp, bedLight] });
  const apps = await renderPhone({ home: clearEntityLinks(home), route: '/relink' });

  await pressButton(apps, 'Relink 2 devices');

  expect(apps.getHome()).toEqual(home);
});

it('keeps the zone and mappings of a device that gets another entity', async () => {
  const apps = await renderPhone({ home: homeWithMissingEntity, route: '/relink' });
  const entityId = 'light.reading_lamp';

  await pressButton(apps, /^Desk lamp/);
  fireEvent.press(screen.getByRole('radio', { name: 'Reading lamp' }));
  await apps.advanceTime(0);

  expect(apps.getHome()).toEqual({
    ...homeWithMissingEntity,
    devices: [lamp, { ...missingLamp, entityId, lastHubEntityId: entityId }],
  });
});

it("offers only entities of the device's domain", async () => {
  const apps = await renderPhone({ home: homeWithMissingEntity, route: '/relink' });

  await pressButton(apps, /^Desk lamp/);

  expect(screen.queryByRole('radio', { name: 'Radio' })).toBeNull();
});

it('deletes only the devices without a match', async () => {
  const apps = await renderPhone({
    home: clearEntityLinks(homeWithMissingEntity),
    route: '/relink',
  });

  await pressButton(apps, 'Delete devices without a match');
  await pressButton(apps, 'Delete');

  expect(apps.getHome().devices).toMatchObject([{ id: lamp.id }]);
});

it('says so when every device is linked', async () => {
  await renderPhone({ home: createHome({ devices: [lamp] }), route: '/relink' });

  expect(screen.getByText('Everything is linked')).toBeOnTheScreen();
});

it('offers to connect when there is no hub', async () => {
  await renderPhone({ mode: 'none', home: homeWithMissingEntity, route: '/relink' });

  expect(screen.getByRole('button', { name: 'Connect hub' })).toBeOnTheScreen();
});
