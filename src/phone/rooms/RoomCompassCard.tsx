import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getReference, setZone, type RoomLocation } from '../../core/home/positionEdits';
import type { Device } from '../../core/model/device';
import { Compass } from '../compass/Compass';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { FitZonesButton } from '../zones/FitZonesButton';

interface RoomCompassCardProps {
  draft: HomeDraft;
  location: RoomLocation;
  devices: Device[];
  liveHeadingDeg: SharedValue<number | null>;
  onSetDirections: () => void;
}

export function RoomCompassCard({
  draft,
  location,
  devices,
  liveHeadingDeg,
  onSetDirections,
}: RoomCompassCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedDeviceId, setSelectedDeviceId] = useState<string | null>(null);

  return (
    <Card isPadded={false} className="gap-1 px-3 py-2">
      <Compass
        devices={devices}
        selectedDeviceId={selectedDeviceId}
        referenceHeadingDeg={getReference(draft.home, location).referenceHeadingDeg}
        liveHeadingDeg={liveHeadingDeg}
        onSelectDevice={setSelectedDeviceId}
        onZoneChange={(deviceId, zone) =>
          draft.applyEdit((home) => setZone(home, deviceId, location.positionId, zone))
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          label={t('directions.start')}
          icon="locate-outline"
          variant="tonal"
          onPress={onSetDirections}
          className="grow"
        />
        <FitZonesButton draft={draft} location={location} className="grow" />
      </View>
    </Card>
  );
}
