import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, createEntity, createHome, ROOM_ID } from '../../../test/fixtures/factories';
import { failStorageWrites } from '../../../test/harness/failStorageWrites';
import { pressButton } from '../../../test/harness/phoneInteractions';
import {
  renderPhone,
  type RenderedApps,
  type RenderOptions,
} from '../../../test/harness/renderApps';

const renderImport = (options: RenderOptions = {}) => renderPhone({ route: '/import', ...options });
const queryCheckbox = (name: string) => screen.queryByRole('checkbox', { name });

function pressCheckbox(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

async function searchEntities({ advanceTime }: RenderedApps, query: string) {
  fireEvent.changeText(screen.getByLabelText('Search devices'), query);
  await advanceTime(200);
}

describe('the list', () => {
  it('starts with nothing selected', async () => {
    await renderImport();

    expect(screen.getByRole('button', { name: 'Select devices' })).toBeDisabled();
  });

  it('shows the state and area of an entity', async () => {
    const apps = await renderImport();

    await searchEntities(apps, 'radio');

    expect(screen.getByText('Playing · 40% · Kitchen')).toBeOnTheScreen();
  });

  it('disables an entity that is already added', async () => {
    await renderImport({ home: createHome({ devices: [createDevice()] }) });

    expect(queryCheckbox('Bed light, already added')).toBeDisabled();
  });

  it('shows markup in a name as text', async () => {
    await renderImport({ hub: { entities: [createEntity({ name: '{{x}} <b>' })] } });

    expect(screen.getByText('{{x}} <b>')).toBeOnTheScreen();
  });

  it('hides a sensor by default', async () => {
    const apps = await renderImport();

    await searchEntities(apps, 'outdoor');

    expect(queryCheckbox('Outdoor temperature')).toBeNull();
  });

  it('shows a sensor on request', async () => {
    const apps = await renderImport();
    await searchEntities(apps, 'outdoor');

    await pressButton(apps, 'Show 1 read-only entity');

    expect(queryCheckbox('Outdoor temperature')).toBeOnTheScreen();
  });

  it.each([1_500, 15_000])('mounts at most 20 rows for %d entities', async (entityCount) => {
    const entities = Array.from({ length: entityCount }, (_, index) =>
      createEntity({ entityId: `light.lamp_${index}` }),
    );

    const { advanceTime } = await renderImport({ hub: { entities, areas: [] } });
    await advanceTime(500);

    expect(screen.getAllByRole('checkbox').length).toBeLessThanOrEqual(20);
  });
});

describe('search', () => {
  it('does not filter until typing pauses', async () => {
    await renderImport();

    fireEvent.changeText(screen.getByLabelText('Search devices'), 'radio');

    expect(queryCheckbox('Floor lamp')).toBeOnTheScreen();
  });

  it('keeps the selection of entities that it hides', async () => {
    const apps = await renderImport();
    pressCheckbox('Floor lamp');

    await searchEntities(apps, 'TELEVISIÓN');
    pressCheckbox('Television');
    await pressButton(apps, 'Import 2 devices');

    expect(apps.getHome().devices).toMatchObject([{ name: 'Floor lamp' }, { name: 'Television' }]);
  });
});

describe('saving', () => {
  it('shows a room for each area after two taps', async () => {
    const apps = await renderImport();

    pressCheckbox('All areas');
    await pressButton(apps, 'Import 12 devices');

    expect(screen.getAllByRole('button', { name: /, 4 devices/ })).toHaveLength(3);
  });

  it('creates no room when the offer is turned off', async () => {
    const apps = await renderImport();
    pressCheckbox('Kitchen');

    fireEvent.press(screen.getByRole('switch', { name: 'Create rooms from areas' }));
    await pressButton(apps, 'Import 4 devices');

    expect(apps.getHome().rooms).toEqual([]);
  });

  it('puts devices in the room that it was opened for, whatever their area', async () => {
    const apps = await renderImport({ home: createHome(), route: `/import?roomId=${ROOM_ID}` });
    pressCheckbox('Bed light');

    await pressButton(apps, 'Import 1 device');

    expect(apps.getHome().devices).toMatchObject([{ roomId: ROOM_ID }]);
  });

  it('reports a failed save', async () => {
    const apps = await renderImport();
    pressCheckbox('Bed light');
    failStorageWrites(apps);

    await pressButton(apps, 'Import 1 device');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('keeps the selection after a failed save', async () => {
    const apps = await renderImport();
    pressCheckbox('Bed light');
    failStorageWrites(apps);

    await pressButton(apps, 'Import 1 device');

    expect(queryCheckbox('Bed light')).toBeChecked();
  });
});

describe('without a list', () => {
  it.each([
    ['timeout', 'Asking your hub for its devices…'],
    ['unreachable', 'Hub unreachable'],
    ['unauthorized', 'Check token'],
    ['too_many_entities', /more than 50,000 entities/],
  ] as const)('shows the %s state', async (failure, expectedText) => {
    const { hub, openRoute } = await renderPhone();
    hub.setFailure(failure);

    await openRoute('/import');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not read the areas after a 401', async () => {
    const { hub, openRoute } = await renderPhone();
    hub.setFailure('unauthorized');

    await openRoute('/import');

    expect(hub.requests.map(({ method }) => method)).not.toContain('listAreas');
  });

  it('lists the entities that an empty hub has gained on "Try again"', async () => {
    const apps = await renderImport({ hub: { entities: [] } });
    apps.hub.setEntities([createEntity({ name: 'New lamp' })]);

    await pressButton(apps, 'Try again');

    expect(queryCheckbox('New lamp')).toBeOnTheScreen();
  });
});

it('imports a new demo device', async () => {
  const apps = await renderImport({ mode: 'demo' });

  await pressButton(apps, 'Add demo device');
  await pressButton(apps, 'Add');
  await pressButton(apps, 'Import 1 device');

  expect(apps.getHome().devices).toMatchObject([{ entityId: 'light.lamp', lastHubEntityId: null }]);
});

it('makes no request while importing a demo device', async () => {
  const apps = await renderImport({ mode: 'demo' });

  await pressButton(apps, 'Add demo device');
  await pressButton(apps, 'Add');
  await pressButton(apps, 'Import 1 device');

  expect(apps.hub.requests).toEqual([]);
});

describe('the set-up step', () => {
  it('ends without an import for a home that already has devices', async () => {
    const home = createHome({ devices: [createDevice()] });
    const apps = await renderImport({ home, route: '/import?setup=true' });

    await pressButton(apps, 'Done');

    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeSelected();
  });
});

it.each([
  { kind: 'markup', name: '{{x}} <b>', expectedName: '{{x}} <b>' },
  { kind: '90 characters and emoji', name: '💡 Lamp'.repeat(15), expectedName: /^💡 Lamp💡/ },
])('shows an imported name with $kind in its room', async ({ name, expectedName }) => {
  const apps = await renderImport({
    hub: { entities: [createEntity({ name })] },
    home: createHome(),
    route: `/rooms/${ROOM_ID}`,
  });
  await apps.openRoute(`/import?roomId=${ROOM_ID}`);
  pressCheckbox(name);

  await pressButton(apps, 'Import 1 device');

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});
