import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { LargeTitleScreen } from '../../components/LargeTitleScreen';
import { Text } from '../../components/Text';
import { findProfile } from '../../core/model/homeQueries';
import { GESTURE_KINDS } from '../../core/model/trigger';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { GestureTile } from './GestureTile';
import { TrainingTile } from './TrainingTile';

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
      <View className="flex-row flex-wrap gap-2">
        {GESTURE_KINDS.map((kind) => (
          <GestureTile key={kind} kind={kind} profile={findProfile(profiles, kind)} />
        ))}
        <TrainingTile
          icon={
            <View className="h-14 w-14 items-center justify-center rounded-full bg-primary">
              <Icon name="locate-outline" size={28} tone="onPrimary" />
            </View>
          }
          title={t('practice.title')}
          caption={t('practice.tileCaption')}
          onPress={() => router.navigate('/practice')}
        />
      </View>
      <Text variant="caption" tone="muted" className="px-4 pt-1 text-center">
        {t('training.intro')}
      </Text>
    </LargeTitleScreen>
  );
}
