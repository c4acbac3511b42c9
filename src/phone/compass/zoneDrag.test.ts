import fc from 'fast-check';

import { getPoint } from '../../components/polarGeometry';
import { DEFAULT_ZONE, zoneSchema, type Zone } from '../../core/model/zone';
import { getCompassLayout } from './compassLayout';
import { getDraggedZone, getHandlePoint, type DragHandle } from './zoneDrag';

const layout = getCompassLayout(320);
const zoneArbitrary = fc
  .record({ bearingDeg: fc.nat(359), zoneWidthDeg: fc.integer({ min: 10, max: 90 }) })
  .map((fields) => ({ ...DEFAULT_ZONE, ...fields }));
const handleArbitrary = fc.constantFrom<DragHandle>('node', 'start_edge', 'end_edge');

function dragToHeading(handle: DragHandle, headingDeg: number): Zone {
  const zone = { ...DEFAULT_ZONE, bearingDeg: 350, zoneWidthDeg: 30 };
  const start = getHandlePoint(zone, handle, layout);
  const end = getPoint(headingDeg, layout.outerRadius);
  return getDraggedZone(zone, handle, { x: end.x - start.x, y: end.y - start.y }, layout);
}

describe('getDraggedZone', () => {
  it.each([
    [20, 20],
    [359.6, 0],
    [180, 180],
  ])('moves a node dragged to heading %d to bearing %d', (headingDeg, bearingDeg) => {
    expect(dragToHeading('node', headingDeg)).toMatchObject({ bearingDeg, zoneWidthDeg: 30 });
  });

  it.each<[DragHandle, number, number]>([
    ['end_edge', 20, 60],
    ['start_edge', 330, 40],
    ['end_edge', 120, 90],
    ['start_edge', 349, 10],
  ])('resizes the zone when %s is dragged to %d', (handle, headingDeg, zoneWidthDeg) => {
    expect(dragToHeading(handle, headingDeg)).toMatchObject({ bearingDeg: 350, zoneWidthDeg });
  });

  it('changes nothing before the finger moves', () => {
    fc.assert(
      fc.property(zoneArbitrary, handleArbitrary, (zone, handle) => {
        expect(getDraggedZone(zone, handle, { x: 0, y: 0 }, layout)).toEqual(zone);
      }),
    );
  });

  it('returns a valid zone for any translation', () => {
    const offset = fc.double({ min: -1000, max: 1000, noNaN: true });

    fc.assert(
      fc.property(
        zoneArbitrary,
        handleArbitrary,
        fc.record({ x: offset, y: offset }),
        (zone, handle, translation) =>
          zoneSchema.safeParse(getDraggedZone(zone, handle, translation, layout)).success,
      ),
    );
  });
});
