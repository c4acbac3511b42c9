import { act, fireEvent, screen } from '@testing-library/react-native';

import { ACTION_MAPPING_ROUTE, createMappedHome } from '../../../test/fixtures/actionMappingHome';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import type { ActionMapping } from '../../core/model/actionMapping';

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Presses a button that saves the home, and waits for the sync that follows. */
async function pressAndSync(name: string) {
  pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
}

function typeSliderValue(label: string, text: string) {
  pressButton(new RegExp(`^${label}:`));
  typeText(label, text);
  pressButton('Set');
}

function typeCustomService(serviceText: string, dataText: string) {
  selectOption('Custom service');
  typeText('Service', serviceText);
  typeText('Data (JSON)', dataText);
}

/** Opens the sheet of the single snap, which has no mapping unless mappings holds one. */
async function renderSheet(
  entityId: string,
  mappings: Partial<ActionMapping>[] = [],
  options?: RenderOptions,
) {
  const home = createMappedHome(entityId, mappings);
  const app = await renderPhone({ route: ACTION_MAPPING_ROUTE, home, ...options });
  pressButton(/^Single snap/);
  return app;
}

describe('the action list', () => {
  it('omits what the entity does not support', async () => {
    await renderSheet('cover.garage_door');

    expect(screen.queryByRole('radio', { name: 'Set position' })).toBeNull();
  });

  it('has one entry for both directions of a step under Rotate', async () => {
    await renderPhone({
      route: ACTION_MAPPING_ROUTE,
      home: createMappedHome('light.floor_lamp', []),
    });

    pressButton(/^Rotate/);

    expect(screen.getByRole('radio', { name: /brighter|dimmer/i })).toHaveAccessibleName(
      'Brighter or dimmer',
    );
  });
});

describe('typed controls', () => {
  it.each([
    ['light.floor_lamp', 'Dimmer', 'Step', '35', { brightness_step_pct: -35 }],
    [
      'light.floor_lamp',
      'Set color temperature',
      'Color temperature',
      '4000',
      { color_temp_kelvin: 4000 },
    ],
    ['media_player.television', 'Set volume', 'Volume', '35', { volume_level: 0.35 }],
    ['climate.thermostat', 'Set temperature', 'Temperature', '22,5', { temperature: 22.5 }],
    ['cover.window_blind', 'Set position', 'Position', '0', { position: 0 }],
  ])('save a number for %s: %s', async (entityId, actionName, label, text, expectedData) => {
    const { getHome } = await renderSheet(entityId);

    selectOption(actionName);
    typeSliderValue(label, text);
    await pressAndSync('Save');

    expect(getHome().mappings[0]?.data).toEqual(expectedData);
  });

  it("save one of the thermostat's modes", async () => {
    const { getHome } = await renderSheet('climate.thermostat');

    selectOption('Set mode');
    selectOption('Cool');
    await pressAndSync('Save');

    expect(getHome().mappings[0]?.data).toEqual({ hvac_mode: 'cool' });
  });

  it('keep the ends of a temperature range in order', async () => {
    const { getHome } = await renderSheet('climate.thermostat', [], { hub: { entities: [] } });

    selectOption('Set temperature range');
    typeSliderValue('Heat to', '26');
    await pressAndSync('Save');

    expect(getHome().mappings[0]?.data).toEqual({ target_temp_low: 26, target_temp_high: 26 });
  });

  it('refuse a blank source when the sources are unknown', async () => {
    await renderSheet('media_player.television', [], { hub: { entities: [] } });

    selectOption('Switch source');
    await pressAndSync('Save');

    expect(screen.getByText('Enter the name as Home Assistant shows it.')).toBeOnTheScreen();
  });

  it('follow an edit of the JSON', async () => {
    await renderSheet('light.floor_lamp');
    selectOption('Set brightness');

    pressButton('Service and data');
    typeText('Data (JSON)', '{"brightness_pct": 80}');
    pressButton('Service and data');

    expect(screen.getByRole('slider', { name: 'Brightness' })).toHaveAccessibilityValue({
      now: 80,
    });
  });
});

describe('a custom service', () => {
  it('is saved as a phone keyboard types it', async () => {
    const { getHome } = await renderSheet('light.floor_lamp');

    typeCustomService('Light. turn_on', '{“effect”: “rainbow”}');
    await pressAndSync('Save');

    expect(getHome().mappings).toMatchObject([
      { service: 'light.turn_on', data: { effect: 'rainbow' } },
    ]);
  });

  it.each([
    ['turn_on', '', /^Write a domain, a dot and a name/],
    ['light.turn_on', '{"effect": ', /^This isn’t valid JSON/],
    ['light.turn_on', '[1]', /^The data must be one object/],
    ['light.turn_on', '{"entity_id": "all"}', /^Remove entity_id/],
  ])('is refused with the cause: %s %s', async (serviceText, dataText, expectedMessage) => {
    const { getHome } = await renderSheet('light.floor_lamp');

    typeCustomService(serviceText, dataText);
    await pressAndSync('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getHome().mappings).toEqual([]);
  });

  it('keeps its draft after a refusal', async () => {
    await renderSheet('light.floor_lamp');

    typeCustomService('light.turn_on', '{"effect": ');
    await pressAndSync('Save');

    expect(screen.getByLabelText('Data (JSON)')).toHaveDisplayValue('{"effect": ');
  });

  it('needs the confirmation before Test moves a garage door', async () => {
    const { hub, advanceTime } = await renderSheet('cover.garage_door');

    typeCustomService('homeassistant.toggle', '');
    pressButton('Test');
    await advanceTime(0);

    expect(screen.getByText('Run this action now?')).toBeOnTheScreen();
    expect(hub.listServiceCalls()).toEqual([]);
  });
});

describe('the sheet', () => {
  it('tests a draft without saving it', async () => {
    const { hub, advanceTime, getHome } = await renderSheet('light.floor_lamp');

    selectOption('Turn on');
    pressButton('Test');
    await advanceTime(0);

    expect(hub.listServiceCalls()).toMatchObject([{ service: 'light.turn_on' }]);
    expect(getHome().mappings).toEqual([]);
  });

  it("replaces the trigger's mapping", async () => {
    const { getHome } = await renderSheet('light.floor_lamp', [{ service: 'light.toggle' }]);

    pressButton(/Change/);
    selectOption('Turn off');
    await pressAndSync('Save');

    expect(getHome().mappings).toMatchObject([{ trigger: 'snap', service: 'light.turn_off' }]);
  });

  it("removes the trigger's mapping", async () => {
    const { getHome } = await renderSheet('light.floor_lamp', [{ service: 'light.toggle' }]);

    await pressAndSync('Remove action');

    expect(getHome().mappings).toEqual([]);
  });

  it('asks before discarding a draft', async () => {
    await renderSheet('light.floor_lamp');
    typeCustomService('light.turn_on', '');

    pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('stays open with a message when storage fails', async () => {
    const { phoneServices } = await renderSheet('light.floor_lamp');
    jest.spyOn(phoneServices.storage, 'setString').mockImplementation(() => {
      throw new Error('storage is full');
    });

    selectOption('Turn on');
    await pressAndSync('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
