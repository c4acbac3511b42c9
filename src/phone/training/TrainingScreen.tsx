import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitleScreen } from '../../components/LargeTitleScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { findProfile } from '../../core/model/homeQueries';
import { GESTURE_KINDS } from '../../core/model/trigger';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { GestureRow } from './GestureRow';

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const profiles = useHomeStore((state) => state.home.profiles);

  return (
    <LargeTitleScreen
      title={t('training.title')}
      subtitle={t('training.subtitle', {
        trainedCount: profiles.length,
        gestureCount: GESTURE_KINDS.length,
      })}
    >
      {GESTURE_KINDS.map((kind) => (
        <GestureRow key={kind} kind={kind} profile={findProfile(profiles, kind)} />
      ))}
      <Text variant="caption" tone="muted" className="px-1">
        {t('training.intro')}
      </Text>
      <SectionHeader title={t('training.practiceSection')} />
      <NavigationRow
        icon="locate-outline"
        title={t('practice.title')}
        caption={t('practice.rowCaption')}
        onPress={() => router.navigate('/practice')}
      />
    </LargeTitleScreen>
  );
}
