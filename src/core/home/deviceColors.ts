import { ZONE_COLOR_COUNT, type Device } from '../model/device';

/** Returns the colorIndex that roomDevices use least. preferredColorIndex wins a tie. */
export function selectColorIndex(
  roomDevices: readonly Pick<Device, 'colorIndex'>[],
  preferredColorIndex = 0,
): number {
  const useCounts = Array.from(
    { length: ZONE_COLOR_COUNT },
    (_, colorIndex) => roomDevices.filter((device) => device.colorIndex === colorIndex).length,
  );
  const minUseCount = Math.min(...useCounts);
  return useCounts[preferredColorIndex] === minUseCount
    ? preferredColorIndex
    : useCounts.indexOf(minUseCount);
}
