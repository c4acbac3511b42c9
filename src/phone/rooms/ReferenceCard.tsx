import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TickSlider } from '../../components/TickSlider';
import {
  getReference,
  setReference,
  setReferenceHeading,
  type RoomLocation,
} from '../../core/home/positionEdits';
import { MAX_BEARING_DEG } from '../../core/model/limits';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';
import { PointNowButton } from '../capture/PointNowButton';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { NameDialog } from './NameDialog';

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
  const [isNaming, setIsNaming] = useState(false);
  const { referenceHeadingDeg, referenceName } = getReference(draft.home, location);

  function setHeading(headingDeg: number): void {
    draft.applyEdit((home) => setReferenceHeading(home, location, roundBearingDeg(headingDeg)));
  }

  function submitName(name: string): void {
    setIsNaming(false);
    draft.applyEdit((home) =>
      setReference(home, location, { referenceHeadingDeg, referenceName: name }),
    );
  }

  return (
    <Card isPadded={false} className="gap-2 px-3.5 py-2.5">
      <TickSlider
        label={t('rooms.reference.heading')}
        value={referenceHeadingDeg}
        min={0}
        max={MAX_BEARING_DEG}
        isCircular
        formatValue={formatDegrees}
        onChange={setHeading}
      />
      <Text variant="caption" tone="muted">
        {t('rooms.reference.description')}
      </Text>
      <View className="flex-row items-center">
        <PointNowButton
          request={{ ...location, label: t('rooms.reference.captureLabel') }}
          liveHeadingDeg={liveHeadingDeg}
          onCaptured={({ headingDeg }) => setHeading(headingDeg)}
        />
        {referenceHeadingDeg !== null && (
          <Button
            label={
              referenceName === null
                ? t('rooms.reference.rename')
                : t('rooms.reference.landmark', { name: referenceName })
            }
            variant="text"
            size="small"
            onPress={() => setIsNaming(true)}
            className="-mr-3.5 ml-auto shrink"
          />
        )}
      </View>
      {isNaming && (
        <NameDialog
          title={t('rooms.reference.rename')}
          placeholder={t('rooms.reference.namePlaceholder')}
          hint={t('rooms.reference.nameHint')}
          initialName={referenceName ?? ''}
          onSubmit={submitName}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </Card>
  );
}
