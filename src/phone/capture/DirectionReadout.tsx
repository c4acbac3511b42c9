import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Direction } from '../../core/model/zone';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';

/** The watch's live heading and pitch. direction is null until the first one arrives. */
export function DirectionReadout({ direction }: { direction: Direction | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees, formatSignedDegrees } = useFormatters();
  const readings = [
    {
      label: t('capture.pointNow.heading'),
      value: direction && formatDegrees(roundBearingDeg(direction.headingDeg)),
    },
    {
      label: t('capture.pointNow.tilt'),
      value: direction && formatSignedDegrees(direction.pitchDeg),
    },
  ];

  return (
    <View className="flex-row gap-2">
      {readings.map(({ label, value }) => (
        <Card key={label} className="flex-1 items-center gap-1">
          <Text variant="overline" tone="subtle">
            {label}
          </Text>
          <Text variant="display" font="mono" tone={value ? 'default' : 'subtle'}>
            {value ?? '–'}
          </Text>
        </Card>
      ))}
    </View>
  );
}
