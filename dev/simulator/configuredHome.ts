import { importEntities } from '../../src/core/hub/importEntities';
import { EMPTY_HOME, type Home } from '../../src/core/model/home';
import { RECORD_CONTEXT } from '../../test/fixtures/factories';
import { FAKE_HUB_AREAS, FAKE_HUB_ENTITIES } from '../fakeHub/fakeHubHome';

/** Each area of the fake hub has four devices. */
const FIRST_BEARING_DEG = 60;
const BEARINGS_DEG = [FIRST_BEARING_DEG, 130, 205, 300];

/** Returns the fake hub's areas as rooms, with default mappings and a bearing for each device. */
export function createConfiguredHome(): Home {
  const items = FAKE_HUB_AREAS.flatMap((area) =>
    FAKE_HUB_ENTITIES.filter((entity) => area.entityIds.includes(entity.entityId)).map(
      (entity) => ({ entity, roomName: area.name }),
    ),
  );
  const home = importEntities(EMPTY_HOME, items, { roomId: null, isDemo: false }, RECORD_CONTEXT);
  return {
    ...home,
    rooms: home.rooms.map((room) => ({
      ...room,
      referenceHeadingDeg: FIRST_BEARING_DEG,
      referenceName: home.devices.find((device) => device.roomId === room.id)?.name ?? null,
    })),
    devices: home.devices.map((device, index) => ({
      ...device,
      bearingDeg: BEARINGS_DEG[index % BEARINGS_DEG.length] ?? null,
      zoneWidthDeg: 40,
    })),
  };
}
