import { createEntityIndex } from '../../src/core/hub/entityIndex';
import { importEntities } from '../../src/core/hub/importEntities';
import { EMPTY_HOME } from '../../src/core/model/home';
import { RECORD_CONTEXT } from '../fixtures/factories';
import { AREA_ENTITY_IDS, AREA_NAME, UNAVAILABLE_ENTITY_ID, type HubFixture } from './contractHub';

export function describeClientContract(hub: HubFixture) {
  describe('reads', () => {
    it('passes the status check with a valid token', async () => {
      expect(await hub.createClient().getStatus()).toEqual({ ok: true });
    });

    it.each(['getStatus', 'listAreas'] as const)(
      'refuses %s with a wrong token',
      async (method) => {
        const result = await hub.createClient({ token: 'wrong' })[method]();

        expect(result).toEqual({ ok: false, errorCode: 'unauthorized' });
      },
    );

    it('has no API below a path', async () => {
      const result = await hub.createClient({ baseUrl: `${hub.getBaseUrl()}/api` }).getStatus();

      expect(result).toEqual({ ok: false, errorCode: 'not_found' });
    });

    it('lists entities with their names', async () => {
      expect(await hub.listEntities()).toContainEqual(
        expect.objectContaining({ entityId: 'light.bed_light', name: 'Bed Light' }),
      );
    });

    it('returns null for the state of a missing entity', async () => {
      const result = await hub.createClient().getEntityState('light.missing');

      expect(result).toEqual({ ok: true, entity: null });
    });
  });

  describe('service calls', () => {
    it.each([
      ['a missing entity', 'light.missing'],
      ['an unavailable entity', UNAVAILABLE_ENTITY_ID],
      ['an entity of another domain', 'switch.ac'],
    ])('answers `200 []` for %s', async (_description, entityId) => {
      const result = await hub.callService('light.toggle', entityId);

      expect(result).toEqual({ ok: true, changedEntities: [] });
    });

    it.each([
      ['an unknown service', 'lock.toggle', 'lock.front_door', {}],
      ['an unknown data key', 'light.turn_on', 'light.bed_light', { unknown_key: 1 }],
      ['a malformed entity ID', 'light.toggle', 'bed_light', {}],
      ['a missing data key', 'media_player.volume_mute', 'media_player.walkman', {}],
      ['half a range', 'climate.set_temperature', 'climate.ecobee', { target_temp_low: 20 }],
    ])('refuses %s', async (_description, service, entityId, data) => {
      const result = await hub.callService(service, entityId, data);

      expect(result).toMatchObject({ ok: false, errorCode: 'bad_request' });
    });

    it.each([
      ['light.bed_light', 'turn_off', 'toggle', 'on'],
      ['switch.ac', 'turn_on', 'toggle', 'off'],
      ['fan.ceiling_fan', 'turn_off', 'increase_speed', 'on'],
      ['media_player.walkman', 'turn_on', 'media_play_pause', 'paused'],
      ['climate.heatpump', 'turn_off', 'toggle', 'heat'],
      ['cover.kitchen_window', 'close_cover', 'toggle', 'open'],
      // A real lock reports `unlocking` and then `unlocked` in the same reply.
      ['lock.front_door', 'lock', 'unlock', 'unlocked'],
    ])('reports %s after %s and %s as %s', async (entityId, firstService, service, state) => {
      const [domain] = entityId.split('.');
      await hub.callService(`${domain}.${firstService}`, entityId);

      const result = await hub.callService(`${domain}.${service}`, entityId);

      expect(result.ok && result.changedEntities.at(-1)).toMatchObject({ entityId, state });
    });
  });

  describe('areas', () => {
    async function listAreaItems() {
      const result = await hub.createClient().listAreas();
      const index = createEntityIndex(await hub.listEntities(), result.ok ? result.areas : []);
      return index.filter(({ area }) => area?.name === AREA_NAME);
    }

    it('lists the entities of an area', async () => {
      const entityIds = (await listAreaItems()).map(({ entity }) => entity.entityId);

      expect(entityIds).toEqual(AREA_ENTITY_IDS);
    });

    it('imports an area as a room', async () => {
      const areaItems = await listAreaItems();
      const items = areaItems.map(({ entity, area }) => ({ entity, roomName: area?.name }));
      const options = { roomId: null, isDemo: false };

      const home = importEntities(EMPTY_HOME, items, options, RECORD_CONTEXT);

      const roomId = home.rooms[0]?.id;
      expect(home).toMatchObject({
        rooms: [{ name: AREA_NAME }],
        devices: [{ roomId }, { roomId }],
      });
    });
  });
}
