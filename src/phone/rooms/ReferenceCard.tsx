import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TickSlider } from '../../components/TickSlider';
import { getReference, setReference, type RoomLocation } from '../../core/home/positionEdits';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';
import { PointNowButton } from '../directions/PointNowButton';
import type { HomeDraft } from '../homeDraft/useHomeDraft';

interface ReferenceCardProps {
  draft: HomeDraft;
  location: RoomLocation;
  liveHeadingDeg: SharedValue<number | null>;
}

export function ReferenceCard({
  draft,
  location,
  liveHeadingDeg,
}: ReferenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { referenceHeadingDeg, referenceName } = getReference(draft.home, location);

  function setHeading(headingDeg: number): void {
    // A new heading no longer belongs to the device that referenceName names.
    const reference = { referenceHeadingDeg: roundBearingDeg(headingDeg), referenceName: null };
    draft.applyEdit((home) => setReference(home, location, reference));
  }

  return (
    <Card isPadded={false} className="gap-2 px-3.5 py-2.5">
      <TickSlider
        label={t('rooms.reference.heading')}
        value={referenceHeadingDeg}
        min={0}
        max={359}
        isCircular
        formatValue={formatDegrees}
        onChange={setHeading}
      />
      <Text variant="caption" tone="muted">
        {t('rooms.reference.description')}
      </Text>
      <View className="flex-row items-center gap-3">
        <PointNowButton
          request={{ ...location, label: t('rooms.reference.captureLabel') }}
          liveHeadingDeg={liveHeadingDeg}
          onCaptured={({ headingDeg }) => setHeading(headingDeg)}
        />
        {referenceName !== null && (
          <Text variant="label" className="flex-1 text-right">
            {t('rooms.reference.landmark', { name: referenceName })}
          </Text>
        )}
      </View>
    </Card>
  );
}
