import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { NavigationRow } from '../../components/NavigationRow';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { GestureProfile } from '../../core/model/gestureProfile';
import type { GestureKind } from '../../core/model/trigger';
import { useFormatters } from '../../i18n/useFormatters';
import { isReliableProfile } from './isReliableProfile';

interface GestureRowProps {
  kind: GestureKind;
  profile: GestureProfile | undefined;
}

export function GestureRow({ kind, profile }: GestureRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const rowProps = {
    icon: <TriggerIcon trigger={kind} />,
    title: t(`common.triggers.${kind}`),
    onPress: () => router.navigate(`/train/${kind}`),
  };

  if (!profile) {
    return (
      <NavigationRow
        {...rowProps}
        caption={t('training.usesDefaults')}
        trailing={<Badge label={t('common.untrained')} tone="warning" />}
      />
    );
  }

  const isReliable = isReliableProfile(profile);
  const date = formatDate(profile.trainedAt);
  return (
    <NavigationRow
      {...rowProps}
      caption={t(isReliable ? 'training.trainedOn' : 'training.unreliable', { date })}
      trailing={
        <Text variant="heading" font="mono" tone={isReliable ? 'success' : 'warning'}>
          {formatPercent(profile.quality)}
        </Text>
      }
    />
  );
}
