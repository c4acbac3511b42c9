import { fireEvent } from '@testing-library/react-native';

import { ACTION_MAPPING_ROUTE, createMappedHome } from '../../../test/fixtures/actionMappingHome';
import {
  renderPhone,
  type RenderedApps,
  type RenderOptions,
} from '../../../test/harness/renderApps';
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

async function pressButton({ phone, advanceTime }: RenderedApps, name: string | RegExp) {
  fireEvent.press(phone.getByRole('button', { name }));
  await advanceTime(0);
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
    const app = await renderActions();

    await pressButton(app, 'Test Flick up');

    expect(app.hub.listServiceCalls()).toEqual([
      { service: 'light.turn_on', entityId: 'light.floor_lamp', data: { brightness_step_pct: 20 } },
    ]);
  });

  it('shows the new state', async () => {
    const home = createMappedHome('light.floor_lamp', [
      { service: 'light.turn_on', data: { brightness_pct: 60 } },
    ]);
    const app = await renderActions({ home });

    await pressButton(app, 'Test Single snap');

    expect(app.phone.getByText('On · 60%')).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 'Hub unreachable'],
    ['bad_request', 'Hub refused the action'],
    ['unauthorized', /^Enter a new token/],
  ] as const)('explains the failure %s', async (errorCode, expectedText) => {
    const app = await renderActions();
    app.hub.setFailure(errorCode);

    await pressButton(app, 'Test Tap');

    expect(app.phone.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores a second press while the first is running', async () => {
    const app = await renderActions();
    app.hub.setFailure('timeout');

    await pressButton(app, 'Test Tap');
    await pressButton(app, 'Test Tap');

    expect(app.hub.listServiceCalls()).toHaveLength(1);
  });

  it('simulates the action in demo mode', async () => {
    const app = await renderActions({ mode: 'demo' });

    await pressButton(app, 'Test Tap');

    expect(app.phone.getByText(/^Demo · On/)).toBeOnTheScreen();
    expect(app.hub.requests).toEqual([]);
  });

  it('does not unlock when the confirmation is cancelled', async () => {
    const app = await renderActions({ home: lockHome });

    await pressButton(app, 'Test Single snap');
    await pressButton(app, 'Cancel');

    expect(app.hub.listServiceCalls()).toEqual([]);
  });

  it('unlocks after the confirmation', async () => {
    const app = await renderActions({ home: lockHome });

    await pressButton(app, 'Test Single snap');
    await pressButton(app, 'Run test');

    expect(app.hub.listServiceCalls()).toMatchObject([{ service: 'lock.unlock' }]);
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
    const app = await renderActions({ route: undefined, hub: { entities: [] } });
    app.hub.setFailure('unreachable');
    await app.openRoute(ACTION_MAPPING_ROUTE);

    await pressButton(app, /^Double snap/);

    expect(app.phone.getByRole('radio', { name: 'Set brightness' })).toBeOnTheScreen();
  });

  it('shows no cards for a deleted device', async () => {
    const { phone } = await renderActions({ route: '/devices/deleted/actions' });

    expect(phone.getByRole('button', { name: 'Go to Rooms' })).toBeOnTheScreen();
  });
});
