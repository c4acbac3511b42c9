import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Device } from '../../core/model/device';
import { CompassCanvas } from './CompassCanvas';
import { getCompassLayout } from './compassLayout';
import { CompassLetters } from './CompassLetters';
import { CompassNodes, type CompassEditingProps } from './CompassNodes';
import { CompassReadout } from './CompassReadout';
import type { ZoneDrag } from './zoneDrag';

const DEFAULT_MAX_SIZE = 312;
/** Leaves a short screen room for the controls below the compass. */
const MAX_WINDOW_HEIGHT_RATIO = 0.4;

interface CompassProps extends CompassEditingProps {
  /** The devices of one room. A node's number is its index plus one. */
  devices: readonly Device[];
  selectedDeviceId?: string | null;
  referenceHeadingDeg?: number | null;
  /** The watch's heading; null while it is unknown. */
  liveHeadingDeg?: SharedValue<number | null>;
  /** The compass is a square as wide as its parent, up to maxSize. */
  maxSize?: number;
}

/** A room seen from above, with north at the top and the user in the center. */
export function Compass({
  devices,
  selectedDeviceId = null,
  referenceHeadingDeg = null,
  liveHeadingDeg,
  maxSize = DEFAULT_MAX_SIZE,
  onZoneChange,
  onSelectDevice,
}: CompassProps): ReactElement {
  const { t } = useTranslation();
  const [parentWidth, setParentWidth] = useState(0);
  const drag = useSharedValue<ZoneDrag | null>(null);
  const heightLimit = Math.round(useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  // parentWidth is 0 before the first layout and while the screen is hidden.
  const layout = getCompassLayout(Math.min(parentWidth || maxSize, maxSize, heightLimit));
  const zoneProps = { devices, selectedDeviceId, layout, drag };

  // Clearing drag on release instead would show the old zone until this commit.
  useEffect(() => drag.set(null), [devices, drag]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('directions.compass.label')}
      onLayout={({ nativeEvent }) => setParentWidth(nativeEvent.layout.width)}
      className="select-none items-center justify-center self-stretch"
    >
      <CompassCanvas
        {...zoneProps}
        referenceHeadingDeg={referenceHeadingDeg}
        liveHeadingDeg={liveHeadingDeg}
      />
      <CompassLetters layout={layout} />
      <View className="absolute">
        <CompassReadout
          radius={layout.innerRadius}
          selectedZone={devices.find(({ id }) => id === selectedDeviceId)}
          liveHeadingDeg={liveHeadingDeg}
          drag={drag}
        />
      </View>
      <CompassNodes {...zoneProps} onZoneChange={onZoneChange} onSelectDevice={onSelectDevice} />
    </View>
  );
}
