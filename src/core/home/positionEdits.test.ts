import {
  createDevice,
  createHome,
  createPosition,
  ROOM_ID,
} from '../../../test/fixtures/factories';
import { DEFAULT_ZONE } from '../model/zone';
import { getReference, setReference, setReferenceHeading, setZone } from './positionEdits';

const lamp = createDevice({ bearingDeg: 90 });
const sofa = createPosition();
const home = createHome({ devices: [lamp], positions: [sofa] });
const zone = { ...DEFAULT_ZONE, bearingDeg: 200 };

describe('setZone', () => {
  it('stores the zone of the default position on the device', () => {
    expect(setZone(home, lamp.id, null, zone).devices).toEqual([{ ...lamp, bearingDeg: 200 }]);
  });

  it('stores only the zone fields on another position', () => {
    const { positions } = setZone(home, lamp.id, sofa.id, { ...lamp, ...zone });

    expect(positions[0]?.zonesByDeviceId).toEqual({ [lamp.id]: zone });
  });

  it('keeps the default zone when another position changes', () => {
    expect(setZone(home, lamp.id, sofa.id, zone).devices).toEqual([lamp]);
  });
});

describe('setReference', () => {
  it('keeps one reference for each position', () => {
    const reference = { referenceHeadingDeg: 40, referenceName: 'Window' };

    const updatedHome = setReference(home, { roomId: ROOM_ID, positionId: sofa.id }, reference);

    const headingsDeg = [null, sofa.id].map(
      (positionId) =>
        getReference(updatedHome, { roomId: ROOM_ID, positionId }).referenceHeadingDeg,
    );
    expect(headingsDeg).toEqual([null, 40]);
  });
});

describe('setReferenceHeading', () => {
  it.each([
    ['Window', 'Window'],
    [lamp.name, null],
  ])('changes the referenceName %j to %j', (referenceName, expectedName) => {
    const location = { roomId: ROOM_ID, positionId: null };
    const namedHome = setReference(home, location, { referenceHeadingDeg: 90, referenceName });

    const reference = getReference(setReferenceHeading(namedHome, location, 200), location);

    expect(reference).toEqual({ referenceHeadingDeg: 200, referenceName: expectedName });
  });
});
