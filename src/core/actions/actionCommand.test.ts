import { actionCommandSchema, createServiceCall } from './actionCommand';

const entityId = 'light.bed_light';

describe('createServiceCall', () => {
  it.each([
    ['brightness_step_pct', 20, 1, 20],
    ['brightness_step_pct', 20, -1, -20],
    ['brightness_step_pct', -20, 1, 20],
    ['brightness_step', 50, -1, -50],
    ['temperature_step', 1, -1, -1],
    ['brightness_pct', 60, -1, 60],
  ] as const)(
    'turns %s %d with rotationSign %d into %d',
    (key, value, rotationSign, expectedValue) => {
      const command = { entityId, service: 'light.turn_on', data: { [key]: value }, rotationSign };

      expect(createServiceCall(command).data).toEqual({ [key]: expectedValue });
    },
  );

  it.each([
    ['media_player.volume_up', -1, 'media_player.volume_down'],
    ['media_player.volume_down', 1, 'media_player.volume_up'],
    ['fan.increase_speed', 1, 'fan.increase_speed'],
    ['fan.increase_speed', -1, 'fan.decrease_speed'],
    ['cover.close_cover', -1, 'cover.close_cover'],
  ] as const)('turns %s with rotationSign %d into %s', (service, rotationSign, expectedService) => {
    expect(createServiceCall({ entityId, service, data: {}, rotationSign }).service).toBe(
      expectedService,
    );
  });

  it("keeps a step's own sign without a rotation", () => {
    const command = { entityId, service: 'light.turn_on', data: { brightness_step_pct: -20 } };

    expect(createServiceCall(command)).toEqual(command);
  });

  it('removes target keys from data', () => {
    const data = { entity_id: 'all', area_id: 'garage', transition: 2 };

    expect(createServiceCall({ entityId, service: 'light.toggle', data }).data).toEqual({
      transition: 2,
    });
  });
});

describe('actionCommandSchema', () => {
  it.each([
    { entityId: 'all' },
    { service: 'light.toggle/../../states' },
    { data: { label_id: 'downstairs' } },
    { rotationSign: 0 },
  ])('rejects %j', (overrides) => {
    const command = { entityId, service: 'light.toggle', data: {}, ...overrides };

    expect(actionCommandSchema.safeParse(command).success).toBe(false);
  });
});
