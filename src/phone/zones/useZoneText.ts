import { useTranslation } from 'react-i18next';

import { listOverlaps, type ZoneOverlap } from '../../core/home/zoneOverlaps';
import type { Device } from '../../core/model/device';
import { useFormatters } from '../../i18n/useFormatters';

interface ZoneStatus {
  text: string;
  tone: 'muted' | 'warning';
}

interface ZoneText {
  formatOverlap: (device: Device, overlap: ZoneOverlap) => string;
  /** Returns the most important fact about the zone of device, for a row's caption. */
  getZoneStatus: (device: Device, roomDevices: readonly Device[]) => ZoneStatus;
}

export function useZoneText(): ZoneText {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();

  function formatOverlap(device: Device, overlap: ZoneOverlap): string {
    const { name, isOverhead } = overlap.device;
    if (device.isOverhead || isOverhead) return t('devices.status.tiltOverlap', { name });
    return t('devices.status.overlap', { name, overlap: formatDegrees(overlap.overlapDeg) });
  }

  function getZoneStatus(device: Device, roomDevices: readonly Device[]): ZoneStatus {
    if (!device.enabled) return { text: t('devices.status.disabled'), tone: 'muted' };
    const [overlap] = listOverlaps(device, roomDevices);
    if (overlap) return { text: formatOverlap(device, overlap), tone: 'warning' };
    if (device.isOverhead) return { text: t('devices.status.overhead'), tone: 'muted' };
    if (device.bearingDeg === null) {
      return { text: t('devices.status.needsDirection'), tone: 'warning' };
    }
    const bearing = formatDegrees(device.bearingDeg);
    const width = formatDegrees(device.zoneWidthDeg);
    return { text: t('devices.status.zone', { bearing, width }), tone: 'muted' };
  }

  return { formatOverlap, getZoneStatus };
}
