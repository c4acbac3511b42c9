import { ACTION_MAPPING_ROUTE, createMappedHome } from '../../../test/fixtures/actionMappingHome';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import { createProfile } from '../../../test/synthetic/syntheticTraining';
import { clearEntityLinks } from '../../core/hub/entityLinks';

const lampHome = createMappedHome('light.floor_lamp');
const lockHome = createMappedHome('lock.front_door', [
  { trigger: 'tap', service: 'lock.lock' },
  { trigger: 'snap', service: 'lock.unlock' },
]);

function renderActions(options: RenderOptions = {}) {
  return renderPhone({ route: ACTION_MAPPING_ROUTE, home: lampHome, ...options });
}

describe('the trigger cards', () => {
  it('cover all six triggers', async () => {
    const { phone } = await renderActions();

    expect(
      phone.getAllByText(/^(Tap|Single snap|Double snap|Flick up|Flick down|Rotate)\b/),
    ).toHaveLength(6);
  });

  it("describe a mapping in the user's words", async () => {
    const { phone } = await renderActions();

    expect(phone.getByText('Dimmer by 20%')).toBeOnTheScreen();
  });

  it('mark a gesture without a profile as untrained', async () => {
    const { phone } = await renderActions();

    expect(phone.getByRole('button', { name: /^Single snap/ })).toHaveTextContent(/Untrained/);
  });

  it('do not mark a trained gesture', async () => {
    const { phone } = await renderActions({
      home: { ...lampHome, profiles: [createProfile('snap')] },
    });

    expect(phone.getByRole('button', { name: /^Single snap/ })).not.toHaveTextContent(/Untrained/);
  });

  it('mark only the actions that need the hold', async () => {
    const { phone } = await renderActions({ home: lockHome });

    expect(phone.getAllByText('Hold to confirm')).toHaveLength(1);
  });
});

describe('Test', () => {
  it('sends the mapped action once', async () => {
    const apps = await renderActions();

    await pressButton(apps, 'Test Flick up');

    expect(apps.hub.listServiceCalls()).toEqual([
      { service: 'light.turn_on', entityId: 'light.floor_lamp', data: { brightness_step_pct: 20 } },
    ]);
  });

  it('shows the new state', async () => {
    const home = createMappedHome('light.floor_lamp', [
      { service: 'light.turn_on', data: { brightness_pct: 60 } },
    ]);
    const apps = await renderActions({ home });

    await pressButton(apps, 'Test Single snap');

    expect(apps.phone.getByText('On · 60%')).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 'Hub unreachable'],
    ['bad_request', 'Hub refused the action'],
    ['unauthorized', /^Enter a new token/],
  ] as const)('explains the failure %s', async (errorCode, expectedText) => {
    const apps = await renderActions();
    apps.hub.setFailure(errorCode);

    await pressButton(apps, 'Test Tap');

    expect(apps.phone.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores a second press while the first is running', async () => {
    const apps = await renderActions();
    apps.hub.setFailure('timeout');

    await pressButton(apps, 'Test Tap');
    await pressButton(apps, 'Test Tap');

    expect(apps.hub.listServiceCalls()).toHaveLength(1);
  });

  it('simulates the action in demo mode', async () => {
    const apps = await renderActions({ mode: 'demo' });

    await pressButton(apps, 'Test Tap');

    expect(apps.phone.getByText(/^Demo · On/)).toBeOnTheScreen();
  });

  it('makes no request in demo mode', async () => {
    const apps = await renderActions({ mode: 'demo' });

    await pressButton(apps, 'Test Tap');

    expect(apps.hub.requests).toEqual([]);
  });

  it('does not unlock when the confirmation is cancelled', async () => {
    const apps = await renderActions({ home: lockHome });

    await pressButton(apps, 'Test Single snap');
    await pressButton(apps, 'Cancel');

    expect(apps.hub.listServiceCalls()).toEqual([]);
  });

  it('unlocks after the confirmation', async () => {
    const apps = await renderActions({ home: lockHome });

    await pressButton(apps, 'Test Single snap');
    await pressButton(apps, 'Run test');

    expect(apps.hub.listServiceCalls()).toMatchObject([{ service: 'lock.unlock' }]);
  });
});

describe('without the entity', () => {
  it('asks for one when the device has none', async () => {
    const { phone } = await renderActions({ home: clearEntityLinks(lampHome) });

    expect(phone.getByRole('button', { name: 'Choose entity' })).toBeOnTheScreen();
  });

  it('disables Test when the device has none', async () => {
    const { phone } = await renderActions({ home: clearEntityLinks(lampHome) });

    expect(phone.getByRole('button', { name: 'Test Tap' })).toBeDisabled();
  });

  it('offers Relink when the hub does not list it', async () => {
    const { phone } = await renderActions({ hub: { entities: [] } });

    expect(phone.getByRole('button', { name: 'Relink' })).toBeOnTheScreen();
  });

  it('offers the actions of the domain while the hub is unreachable', async () => {
    const apps = await renderActions({ route: undefined, hub: { entities: [] } });
    apps.hub.setFailure('unreachable');
    await apps.openRoute(ACTION_MAPPING_ROUTE);

    await pressButton(apps, /^Double snap/);

    expect(apps.phone.getByRole('radio', { name: 'Set brightness' })).toBeOnTheScreen();
  });

  it('shows no cards for a deleted device', async () => {
    const { phone } = await renderActions({ route: '/devices/deleted/actions' });

    expect(phone.getByRole('button', { name: 'Go to Rooms' })).toBeOnTheScreen();
  });
});
