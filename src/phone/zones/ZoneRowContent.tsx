import type { ReactElement } from 'react';

import { RowContent } from '../../components/RowContent';
import type { Device } from '../../core/model/device';
import { ZoneNumber } from '../compass/ZoneNumber';
import { useZoneText } from './useZoneText';

interface ZoneRowContentProps {
  /** An element of roomDevices. */
  device: Device;
  roomDevices: readonly Device[];
}

/** A device's compass number, name and zone status. The parent is a `flex-row` with a gap. */
export function ZoneRowContent({ device, roomDevices }: ZoneRowContentProps): ReactElement {
  const { text, tone } = useZoneText().getZoneStatus(device, roomDevices);
  return (
    <>
      <ZoneNumber device={device} index={roomDevices.indexOf(device)} isLarge />
      <RowContent title={device.name} caption={text} captionTone={tone} />
    </>
  );
}
