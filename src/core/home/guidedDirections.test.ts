import { createDevice, createHome, createRoom, ROOM_ID } from '../../../test/fixtures/factories';
import { applyGuidedDirection, listGuidedDevices } from './guidedDirections';
import { getReference, type Reference } from './positionEdits';

const lamp = createDevice({ name: 'Floor lamp', bearingDeg: null });
const location = { roomId: ROOM_ID, positionId: null };

function getReferenceAfterCapture(reference: Partial<Reference>, pitchDeg = 0): Reference {
  const home = createHome({ rooms: [createRoom(reference)], devices: [lamp] });
  const direction = { headingDeg: 61.7, pitchDeg };
  return getReference(applyGuidedDirection(home, location, lamp.id, direction), location);
}

describe('applyGuidedDirection', () => {
  it('makes the device the reference when none is set', () => {
    expect(getReferenceAfterCapture({})).toEqual({
      referenceHeadingDeg: 62,
      referenceName: 'Floor lamp',
    });
  });

  it('keeps a reference to another landmark', () => {
    const reference = { referenceHeadingDeg: 0, referenceName: null };

    expect(getReferenceAfterCapture(reference)).toEqual(reference);
  });

  it('moves the reference when its device is captured again', () => {
    const reference = { referenceHeadingDeg: 200, referenceName: 'Floor lamp' };

    expect(getReferenceAfterCapture(reference).referenceHeadingDeg).toBe(62);
  });

  it.each([75, -75])('does not use a direction at pitch %d as the reference', (pitchDeg) => {
    expect(getReferenceAfterCapture({}, pitchDeg).referenceHeadingDeg).toBeNull();
  });
});

describe('listGuidedDevices', () => {
  const television = createDevice({ bearingDeg: 200 });
  const disabledDevice = createDevice({ bearingDeg: null, enabled: false });

  it('lists only the devices that need a direction', () => {
    expect(listGuidedDevices([television, lamp, disabledDevice])).toEqual([lamp]);
  });

  it('lists every enabled device when none needs a direction', () => {
    expect(listGuidedDevices([television, disabledDevice])).toEqual([television]);
  });
});
