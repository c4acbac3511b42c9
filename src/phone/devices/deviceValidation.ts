import type { Device } from '../../core/model/device';
import type { Home } from '../../core/model/home';
import { hasValidPitchBand } from '../../core/model/zone';
import { parseName } from '../../core/text/names';

type DeviceField = 'entity' | 'name' | 'pitchBand';

/** An existing device may lack an entity, because leaving demo mode unlinks it. */
export function findInvalidField(home: Home, device: Device, isNew: boolean): DeviceField | null {
  if (isNew && device.entityId === null) return 'entity';
  if (!parseName(device.name).ok) return 'name';
  const positionZones = home.positions.flatMap(
    ({ zonesByDeviceId }) => zonesByDeviceId[device.id] ?? [],
  );
  return [device, ...positionZones].every(hasValidPitchBand) ? null : 'pitchBand';
}
