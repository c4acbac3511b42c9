import { createDemoEntity } from '../../src/core/demo/demoEntities';
import type { HubArea, HubEntity } from '../../src/core/hub/hubEntity';

const AREA_CONTENTS = [
  {
    areaId: 'living_room',
    name: 'Living room',
    entities: [
      createDemoEntity('light', 'Floor lamp'),
      createDemoEntity('television', 'Television'),
      createDemoEntity('thermostat', 'Thermostat'),
      createDemoEntity('blind', 'Window blind'),
    ],
  },
  {
    areaId: 'kitchen',
    name: 'Kitchen',
    entities: [
      createDemoEntity('light', 'Counter lights'),
      createDemoEntity('light', 'Pendant light'),
      createDemoEntity('switch', 'Coffee maker'),
      createDemoEntity('speaker', 'Radio'),
    ],
  },
  {
    areaId: 'bedroom',
    name: 'Bedroom',
    entities: [
      createDemoEntity('light', 'Bed light'),
      createDemoEntity('light', 'Reading lamp'),
      createDemoEntity('fan', 'Tower fan'),
      createDemoEntity('switch', 'Humidifier'),
    ],
  },
];

const ENTITIES_WITHOUT_AREA: HubEntity[] = [
  createDemoEntity('garage_door', 'Garage door'),
  createDemoEntity('lock', 'Front door'),
  createDemoEntity('scene', 'Movie night'),
  createDemoEntity('script', 'Good night'),
  createDemoEntity('button', 'Find my keys'),
  {
    entityId: 'sensor.outdoor_temperature',
    name: 'Outdoor temperature',
    state: '12.5',
    attributes: { device_class: 'temperature', unit_of_measurement: '°C' },
  },
  {
    entityId: 'binary_sensor.hall_motion',
    name: 'Hall motion',
    state: 'off',
    attributes: { device_class: 'motion' },
  },
];

export const FAKE_HUB_ENTITIES: HubEntity[] = [
  ...AREA_CONTENTS.flatMap((area) => area.entities),
  ...ENTITIES_WITHOUT_AREA,
];

export const FAKE_HUB_AREAS: HubArea[] = AREA_CONTENTS.map(({ areaId, name, entities }) => ({
  areaId,
  name,
  entityIds: entities.map((entity) => entity.entityId),
}));
