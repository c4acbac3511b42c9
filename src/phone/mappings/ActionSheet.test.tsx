import { fireEvent, screen } from '@testing-library/react-native';

import { ACTION_MAPPING_ROUTE, createMappedHome } from '../../../test/fixtures/actionMappingHome';
import { failStorageWrites } from '../../../test/harness/failStorageWrites';
import { pressButton, typeSliderValue } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import type { ActionMapping } from '../../core/model/actionMapping';

function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function typeCustomService(serviceText: string, dataText: string) {
  selectOption('Custom service');
  fireEvent.changeText(screen.getByLabelText('Service'), serviceText);
  fireEvent.changeText(screen.getByLabelText('Data (JSON)'), dataText);
}

/** Opens the sheet of the single snap, which has no mapping unless mappings holds one. */
async function renderSheet(
  entityId: string,
  mappings: Partial<ActionMapping>[] = [],
  options?: RenderOptions,
) {
  const home = createMappedHome(entityId, mappings);
  const apps = await renderPhone({ route: ACTION_MAPPING_ROUTE, home, ...options });
  await pressButton(apps, /^Single snap/);
  return apps;
}

describe('the action list', () => {
  it('omits what the entity does not support', async () => {
    await renderSheet('cover.garage_door');

    expect(screen.queryByRole('radio', { name: 'Set position' })).toBeNull();
  });

  it('has one entry for both directions of a step under Rotate', async () => {
    const apps = await renderPhone({
      route: ACTION_MAPPING_ROUTE,
      home: createMappedHome('light.floor_lamp', []),
    });

    await pressButton(apps, /^Rotate/);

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
    const apps = await renderSheet(entityId);

    selectOption(actionName);
    await typeSliderValue(apps, label, text);
    await pressButton(apps, 'Save');

    expect(apps.getHome().mappings[0]?.data).toEqual(expectedData);
  });

  it("save one of the thermostat's modes", async () => {
    const apps = await renderSheet('climate.thermostat');

    selectOption('Set mode');
    selectOption('Cool');
    await pressButton(apps, 'Save');

    expect(apps.getHome().mappings[0]?.data).toEqual({ hvac_mode: 'cool' });
  });

  it('keep the ends of a temperature range in order', async () => {
    const apps = await renderSheet('climate.thermostat', [], { hub: { entities: [] } });

    selectOption('Set temperature range');
    await typeSliderValue(apps, 'Heat to', '26');
    await pressButton(apps, 'Save');

    expect(apps.getHome().mappings[0]?.data).toEqual({ target_temp_low: 26, target_temp_high: 26 });
  });

  it('refuse a blank source when the sources are unknown', async () => {
    const apps = await renderSheet('media_player.television', [], { hub: { entities: [] } });

    selectOption('Switch source');
    await pressButton(apps, 'Save');

    expect(screen.getByText('Enter the name as Home Assistant shows it.')).toBeOnTheScreen();
  });

  it('follow an edit of the JSON', async () => {
    const apps = await renderSheet('light.floor_lamp');
    selectOption('Set brightness');

    await pressButton(apps, 'Service and data');
    fireEvent.changeText(screen.getByLabelText('Data (JSON)'), '{"brightness_pct": 80}');
    await pressButton(apps, 'Service and data');

    expect(screen.getByRole('slider', { name: 'Brightness' })).toHaveAccessibilityValue({
      now: 80,
    });
  });
});

describe('a custom service', () => {
  it('is saved as a phone keyboard types it', async () => {
    const apps = await renderSheet('light.floor_lamp');

    typeCustomService('Light. turn_on', '{“effect”: “rainbow”}');
    await pressButton(apps, 'Save');

    expect(apps.getHome().mappings).toMatchObject([
      { service: 'light.turn_on', data: { effect: 'rainbow' } },
    ]);
  });

  it.each([
    ['turn_on', '', /^Write a domain, a dot and a name/],
    ['light.turn_on', '{"effect": ', /^This isn’t valid JSON/],
    ['light.turn_on', '[1]', /^The data must be one object/],
    ['light.turn_on', '{"entity_id": "all"}', /^Remove entity_id/],
  ])('is refused with the cause: %s %s', async (serviceText, dataText, expectedMessage) => {
    const apps = await renderSheet('light.floor_lamp');

    typeCustomService(serviceText, dataText);
    await pressButton(apps, 'Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(apps.getHome().mappings).toEqual([]);
  });

  it('keeps its draft after a refusal', async () => {
    const apps = await renderSheet('light.floor_lamp');

    typeCustomService('light.turn_on', '{"effect": ');
    await pressButton(apps, 'Save');

    expect(screen.getByLabelText('Data (JSON)')).toHaveDisplayValue('{"effect": ');
  });

  it('needs the confirmation before Test moves a garage door', async () => {
    const apps = await renderSheet('cover.garage_door');

    typeCustomService('homeassistant.toggle', '');
    await pressButton(apps, 'Test');

    expect(screen.getByText('Run this action now?')).toBeOnTheScreen();
    expect(apps.hub.listServiceCalls()).toEqual([]);
  });
});

describe('the sheet', () => {
  it('tests a draft without saving it', async () => {
    const apps = await renderSheet('light.floor_lamp');

    selectOption('Turn on');
    await pressButton(apps, 'Test');

    expect(apps.hub.listServiceCalls()).toMatchObject([{ service: 'light.turn_on' }]);
    expect(apps.getHome().mappings).toEqual([]);
  });

  it("replaces the trigger's mapping", async () => {
    const apps = await renderSheet('light.floor_lamp', [{ service: 'light.toggle' }]);

    await pressButton(apps, /Change/);
    selectOption('Turn off');
    await pressButton(apps, 'Save');

    expect(apps.getHome().mappings).toMatchObject([{ trigger: 'snap', service: 'light.turn_off' }]);
  });

  it("removes the trigger's mapping", async () => {
    const apps = await renderSheet('light.floor_lamp', [{ service: 'light.toggle' }]);

    await pressButton(apps, 'Remove action');

    expect(apps.getHome().mappings).toEqual([]);
  });

  it('asks before discarding a draft', async () => {
    const apps = await renderSheet('light.floor_lamp');
    typeCustomService('light.turn_on', '');

    await pressButton(apps, 'Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('stays open with a message when storage fails', async () => {
    const apps = await renderSheet('light.floor_lamp');
    failStorageWrites(apps);

    selectOption('Turn on');
    await pressButton(apps, 'Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
