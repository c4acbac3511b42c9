import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Direction } from '../../core/model/zone';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';
import { AngleDial } from './AngleDial';

/** The pitch dial is a side view in which a level arm points to the right. */
const LEVEL_MARKER_DEG = 90;

/** The watch's live heading and pitch. */
export function DirectionReadout({ direction }: { direction: Direction }): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees, formatSignedDegrees } = useFormatters();
  const { headingDeg, pitchDeg } = direction;

  return (
    <View className="flex-row gap-6">
      <AngleDial
        label={t('capture.pointNow.heading')}
        valueText={formatDegrees(roundBearingDeg(headingDeg))}
        markerDeg={headingDeg}
      />
      <AngleDial
        label={t('capture.pointNow.tilt')}
        valueText={formatSignedDegrees(pitchDeg)}
        markerDeg={LEVEL_MARKER_DEG - pitchDeg}
      />
    </View>
  );
}
