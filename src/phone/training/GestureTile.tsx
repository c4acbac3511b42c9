import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { GestureProfile } from '../../core/model/gestureProfile';
import type { GestureKind } from '../../core/model/trigger';
import { useFormatters } from '../../i18n/useFormatters';
import { isReliableProfile } from './isReliableProfile';
import { QualityRing } from './QualityRing';
import { TrainingTile } from './TrainingTile';

interface GestureTileProps {
  kind: GestureKind;
  profile: GestureProfile | undefined;
}

export function GestureTile({ kind, profile }: GestureTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const isReliable = profile !== undefined && isReliableProfile(profile);
  const tone = isReliable ? 'success' : 'warning';
  const tileProps = {
    icon: (
      <QualityRing quality={profile?.quality ?? 0} tone={tone}>
        <TriggerIcon trigger={kind} size={26} />
      </QualityRing>
    ),
    title: t(`common.triggers.${kind}`),
    onPress: () => router.navigate(`/train/${kind}`),
  };

  if (!profile) {
    return <TrainingTile {...tileProps} caption={t('common.untrained')} captionTone="warning" />;
  }

  const date = formatDate(profile.trainedAt);
  return (
    <TrainingTile
      {...tileProps}
      caption={t(isReliable ? 'training.trainedOn' : 'training.unreliable', { date })}
      trailing={
        <Text variant="heading" font="mono" tone={tone}>
          {formatPercent(profile.quality)}
        </Text>
      }
    />
  );
}
