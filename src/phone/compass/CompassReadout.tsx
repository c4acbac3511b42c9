import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Zone } from '../../core/model/zone';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';
import { getHandleValueDeg, type ZoneDrag } from './zoneDrag';

const MIN_TITLE_RADIUS = 32;

interface CompassReadoutProps {
  /** The radius of the circle that the text must fit. */
  radius: number;
  selectedZone?: Zone;
  liveHeadingDeg?: SharedValue<number | null>;
  drag: SharedValue<ZoneDrag | null>;
}

/**
 * Shows the dragged value, else the live heading, else the selected bearing. It is the only part
 * of the compass that renders during a drag.
 */
export function CompassReadout({
  radius,
  selectedZone,
  liveHeadingDeg,
  drag,
}: CompassReadoutProps): ReactElement {
  const { formatDegrees } = useFormatters();
  const [liveValueDeg, setLiveValueDeg] = useState<number | null>(null);

  useAnimatedReaction(
    () => {
      const zoneDrag = drag.get();
      if (zoneDrag) return getHandleValueDeg(zoneDrag.zone, zoneDrag.handle);
      const headingDeg = liveHeadingDeg?.get() ?? null;
      return headingDeg === null ? null : roundBearingDeg(headingDeg);
    },
    (valueDeg, previousValueDeg) => {
      if (valueDeg !== previousValueDeg) scheduleOnRN(setLiveValueDeg, valueDeg);
    },
  );

  if (liveValueDeg === null && selectedZone?.isOverhead) {
    return <Icon name="arrow-up" size={22} tone="default" />;
  }
  const valueDeg = liveValueDeg ?? selectedZone?.bearingDeg ?? null;
  if (valueDeg === null) return <View className="h-2 w-2 rounded-full bg-foreground" />;
  return (
    <Text
      variant={radius >= MIN_TITLE_RADIUS ? 'title' : 'label'}
      font="mono"
      allowFontScaling={false}
    >
      {formatDegrees(valueDeg)}
    </Text>
  );
}
