import { listCatalogActions } from '../../src/core/actions/actionCatalog';
import { getStringListAttribute } from '../../src/core/hub/entityAttributes';
import type { HubEntity } from '../../src/core/hub/hubEntity';
import { DEVICE_DOMAINS, getDeviceDomain } from '../../src/core/model/device';
import { UNAVAILABLE_ENTITY_ID, type HubFixture } from './contractHub';

export function describeActionContract(hub: HubFixture) {
  describe('action outcomes', () => {
    it('shows the new brightness after a step', async () => {
      await hub.callService('light.turn_on', 'light.bed_light', { brightness_pct: 40 });

      const outcome = await hub.executeAction('light.turn_on', 'light.bed_light', {
        brightness_step_pct: 20,
      });

      expect(outcome.message).toMatchObject({ summary: { state: 'on', levelPct: 60 } });
    });

    it('shows no state when the reply omits an available entity', async () => {
      await hub.callService('switch.turn_on', 'switch.ac');

      const outcome = await hub.executeAction('switch.turn_on', 'switch.ac');

      expect(outcome).toEqual({ result: 'ok', message: { code: 'sent' } });
    });

    it.each([
      ['light.missing', 'entity_missing'],
      [UNAVAILABLE_ENTITY_ID, 'entity_unavailable'],
    ])('fails on %s with %s', async (entityId, code) => {
      const outcome = await hub.executeAction('light.toggle', entityId);

      expect(outcome).toEqual({ result: 'failed', message: { code } });
    });

    it.each([
      ['a value out of range', 'climate.set_temperature', 'climate.hvac', { temperature: 99 }],
      ['an unsupported feature', 'cover.set_cover_position', 'cover.garage_door', { position: 5 }],
    ])('fails on %s', async (_description, service, entityId, data) => {
      const outcome = await hub.executeAction(service, entityId, data);

      expect(outcome).toMatchObject({ result: 'failed', message: { code: 'hub_rejected' } });
    });
  });

  describe('action catalog', () => {
    async function executeCatalogActions(entity: HubEntity) {
      const { entityId } = entity;
      const activeMode = getStringListAttribute(entity, 'hvac_modes').find(
        (mode) => mode !== 'off',
      );
      const executions = [];
      for (const { id, service, data } of listCatalogActions(entity, '°C')) {
        // Tino refuses a temperature step on a thermostat that an earlier action turned off.
        if (activeMode) {
          await hub.callService('climate.set_hvac_mode', entityId, { hvac_mode: activeMode });
        }
        executions.push({ entityId, id, ...(await hub.executeAction(service, entityId, data)) });
      }
      return executions;
    }

    it.each(DEVICE_DOMAINS)('accepts every action of every %s entity', async (deviceDomain) => {
      const entities = (await hub.listEntities())
        .filter(({ entityId }) => getDeviceDomain(entityId) === deviceDomain)
        .filter(({ state }) => state !== 'unavailable');

      const executions = (await Promise.all(entities.map(executeCatalogActions))).flat();

      expect(executions).not.toEqual([]);
      expect(executions.filter(({ result }) => result !== 'ok')).toEqual([]);
    });
  });
}
