import { TEMPERATURE_STEP_KEY } from '../../src/core/actions/targetTemperature';
import type { MappingData } from '../../src/core/model/actionMapping';
import type { HubFixture } from './contractHub';

async function setTarget(hub: HubFixture, entityId: string, target: MappingData) {
  await hub.callService('climate.set_hvac_mode', entityId, { hvac_mode: 'cool' });
  await hub.callService('climate.set_temperature', entityId, target);
}

function stepTemperature(hub: HubFixture, entityId: string, step: number) {
  return hub.executeAction('climate.set_temperature', entityId, { [TEMPERATURE_STEP_KEY]: step });
}

export function describeCelsiusContract(hub: HubFixture) {
  describe('temperature steps', () => {
    it('stops at the maximum', async () => {
      await setTarget(hub, 'climate.hvac', { temperature: 34.5 });

      const outcome = await stepTemperature(hub, 'climate.hvac', 2);

      expect(outcome.message).toMatchObject({ summary: { temperatures: [35] } });
    });

    it('moves both ends of a range', async () => {
      await setTarget(hub, 'climate.ecobee', { target_temp_low: 20, target_temp_high: 24 });

      const outcome = await stepTemperature(hub, 'climate.ecobee', 1);

      expect(outcome.message).toMatchObject({ summary: { temperatures: [21, 25] } });
    });

    it('applies each of three quick steps', async () => {
      await setTarget(hub, 'climate.hvac', { temperature: 20 });

      await Promise.all([1, 1, 1].map((step) => stepTemperature(hub, 'climate.hvac', step)));

      expect((await hub.getEntity('climate.hvac')).attributes.temperature).toBe(23);
    });

    it('fails on a thermostat that is off', async () => {
      await hub.callService('climate.turn_off', 'climate.hvac');

      const outcome = await stepTemperature(hub, 'climate.hvac', 1);

      expect(outcome).toEqual({ result: 'failed', message: { code: 'thermostat_off' } });
    });
  });
}

export function describeFahrenheitContract(hub: HubFixture) {
  it('reports the unit', async () => {
    const result = await hub.createClient().getTemperatureUnit();

    expect(result).toEqual({ ok: true, temperatureUnit: '°F' });
  });

  it('steps by a whole degree', async () => {
    await setTarget(hub, 'climate.hvac', { temperature: 70 });

    const outcome = await stepTemperature(hub, 'climate.hvac', 0.5);

    expect(outcome.message).toMatchObject({ summary: { temperatures: [71] } });
  });

  it('accepts a step to the converted minimum', async () => {
    await setTarget(hub, 'climate.hvac', { temperature: 46 });

    const outcome = await stepTemperature(hub, 'climate.hvac', -5);

    expect(outcome.message).toMatchObject({ summary: { temperatures: [45] } });
  });
}
