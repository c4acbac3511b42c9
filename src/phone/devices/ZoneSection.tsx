import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { updateDevice } from '../../core/home/deviceEdits';
import { getReference, setZone } from '../../core/home/positionEdits';
import { centerZone, isOverheadDirection, setOverhead } from '../../core/home/zoneCapture';
import type { Device } from '../../core/model/device';
import { listRoomDevices } from '../../core/model/homeQueries';
import type { Direction, Zone } from '../../core/model/zone';
import { useTheme } from '../../theme/ThemeProvider';
import { PointNowButton } from '../capture/PointNowButton';
import { Compass } from '../compass/Compass';
import { CompassLegend } from '../compass/CompassLegend';
import { ZoneNumber } from '../compass/ZoneNumber';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { OverheadOffer } from '../zones/OverheadOffer';
import { PositionChips } from '../zones/PositionChips';
import { useSelectedPosition } from '../zones/useSelectedPosition';
import { ZoneSliders } from './ZoneSliders';
import { ZoneWarnings } from './ZoneWarnings';

interface ZoneSectionProps {
  draft: HomeDraft;
  device: Device;
  /** A valid name for the watch to show, also while the name field is invalid. */
  displayName: string;
  initialPositionId: string | null;
}

/** The compass and the controls for the zone of device, from one position at a time. */
export function ZoneSection({
  draft,
  device,
  displayName,
  initialPositionId,
}: ZoneSectionProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().getZoneColor(device.colorIndex);
  const liveHeadingDeg = useSharedValue<number | null>(null);
  const [overheadOffer, setOverheadOffer] = useState<{ positionId: string | null } | null>(null);
  const selection = useSelectedPosition(draft.home, device.roomId, initialPositionId);

  const { id: deviceId, roomId } = device;
  const { positionId } = selection;
  const roomDevices = roomId === null ? [device] : listRoomDevices(draft.home, roomId, positionId);
  const index = roomDevices.findIndex(({ id }) => id === deviceId);
  const deviceAtPosition = roomDevices[index] ?? device;
  const referenceHeadingDeg =
    roomId === null ? null : getReference(draft.home, { roomId, positionId }).referenceHeadingDeg;

  function changeZone(zone: Zone): void {
    draft.applyEdit((home) => setZone(home, deviceId, positionId, zone));
  }

  function changeOverhead(isOverhead: boolean): void {
    setOverheadOffer(null);
    changeZone(setOverhead(deviceAtPosition, isOverhead));
  }

  function handleCaptured(direction: Direction): void {
    const zone = centerZone(deviceAtPosition, direction);
    setOverheadOffer(isOverheadDirection(direction) && !zone.isOverhead ? { positionId } : null);
    changeZone(zone);
  }

  return (
    <>
      <PositionChips {...selection} />
      <Card isPadded={false} className="px-3 pb-3 pt-1.5">
        <Compass
          devices={roomDevices}
          selectedDeviceId={deviceId}
          referenceHeadingDeg={referenceHeadingDeg}
          liveHeadingDeg={liveHeadingDeg}
          onZoneChange={(_, zone) => changeZone(zone)}
        />
        <CompassLegend devices={roomDevices} hasReference={referenceHeadingDeg !== null} />
        <ZoneWarnings device={deviceAtPosition} roomDevices={roomDevices} />
      </Card>
      {overheadOffer?.positionId === positionId && (
        <OverheadOffer deviceName={displayName} onAccept={() => changeOverhead(true)} />
      )}
      <Card isPadded={false} className="px-3.5 pt-2">
        <View className="mb-1.5 flex-row flex-wrap items-center gap-x-3">
          <ZoneNumber device={deviceAtPosition} index={index} isLarge />
          <PointNowButton
            request={{ label: displayName, roomId, positionId }}
            liveHeadingDeg={liveHeadingDeg}
            onCaptured={handleCaptured}
          />
          <Switch
            label={t('devices.zone.enabled')}
            isOn={device.enabled}
            color={color}
            onChange={(enabled) =>
              draft.applyEdit((home) => updateDevice(home, deviceId, { enabled }))
            }
            className="ml-auto"
          >
            <Text variant="caption" tone="muted">
              {t('devices.zone.enabled')}
            </Text>
          </Switch>
        </View>
        <ZoneSliders zone={deviceAtPosition} color={color} onChange={changeZone} />
        <Switch
          label={t('devices.status.overhead')}
          accessibilityHint={t('devices.overhead.caption')}
          isOn={deviceAtPosition.isOverhead}
          color={color}
          onChange={changeOverhead}
          className="mt-2 border-t border-outline py-2.5"
        >
          <RowContent
            title={t('devices.status.overhead')}
            caption={t('devices.overhead.caption')}
          />
        </Switch>
      </Card>
    </>
  );
}
