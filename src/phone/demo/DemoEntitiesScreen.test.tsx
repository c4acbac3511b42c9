import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, createHome, createRoom } from '../../../test/fixtures/factories';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';

const home = createHome({ devices: [createDevice({ name: 'Floor lamp' })] });

async function renderDemoEntities(options: RenderOptions = {}) {
  const apps = await renderPhone({ mode: 'demo', route: '/demo/entities', ...options });
  return { ...apps, getDemoState: apps.phoneRuntime.demoStore.getState };
}

it('adds an entity of the chosen kind and name', async () => {
  const apps = await renderDemoEntities();
  await pressButton(apps, 'Add demo device');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Attic');
  fireEvent.press(screen.getByRole('radio', { name: 'Thermostat' }));
  await pressButton(apps, 'Add');

  expect(apps.getDemoState().entities).toMatchObject([
    { entityId: 'climate.attic', name: 'Attic' },
  ]);
});

it('refuses a blank name', async () => {
  const apps = await renderDemoEntities();
  await pressButton(apps, 'Add demo device');

  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  await pressButton(apps, 'Add');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('follows the simulated state', async () => {
  const { getDemoState } = await renderDemoEntities({ home });
  const call = { service: 'light.toggle', entityId: 'light.bed_light', data: {} };

  await act(() => getDemoState().hubClient.callService(call));

  expect(screen.getByText('On · 60%')).toBeOnTheScreen();
});

it('renames an entity', async () => {
  const apps = await renderDemoEntities({ home });
  await pressButton(apps, /^Floor lamp/);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Lava lamp');
  await pressButton(apps, 'Save');

  expect(apps.getDemoState().entities).toMatchObject([{ name: 'Lava lamp' }]);
});

it('renames a device together with its entity', async () => {
  const apps = await renderDemoEntities({ home });
  await pressButton(apps, /^Floor lamp/);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Lava lamp');
  await pressButton(apps, 'Save');

  expect(apps.getHome().devices).toMatchObject([{ name: 'Lava lamp' }]);
});

it('renames the room reference that names a renamed device', async () => {
  const rooms = [createRoom({ referenceHeadingDeg: 90, referenceName: 'Floor lamp' })];
  const apps = await renderDemoEntities({ home: { ...home, rooms } });
  await pressButton(apps, /^Floor lamp/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lava lamp');

  await pressButton(apps, 'Save');

  expect(apps.getHome().rooms).toMatchObject([{ referenceName: 'Lava lamp' }]);
});

it('deletes an entity after a confirmation', async () => {
  const apps = await renderDemoEntities({ home });
  await pressButton(apps, /^Floor lamp/);

  await pressButton(apps, 'Delete');
  await pressButton(apps, 'Delete demo device');

  expect(screen.getByText('No demo devices yet')).toBeOnTheScreen();
});

it("loads the sample home in the user's language", async () => {
  const apps = await renderDemoEntities({ settings: { language: 'es' } });

  await pressButton(apps, 'Cargar una casa de ejemplo');

  expect(apps.getHome().rooms.map(({ name }) => name)).toEqual(['Salón', 'Cocina', 'Dormitorio']);
});
