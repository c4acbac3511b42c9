import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { listUnassignedDevices } from '../../core/model/homeQueries';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';

const MAX_NAME_COUNT = 3;

export function UnassignedSection(): ReactElement | null {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const devices = listUnassignedDevices(home);
  if (devices.length === 0) return null;

  const names = devices.slice(0, MAX_NAME_COUNT).map((device) => device.name);
  return (
    <View className="gap-2">
      <SectionHeader title={t('rooms.unassigned.title')} />
      <NavigationRow
        icon="cube-outline"
        title={t('rooms.unassigned.summary', { count: devices.length })}
        caption={`${names.join(', ')}${devices.length > MAX_NAME_COUNT ? '…' : ''}`}
        onPress={() => router.navigate('/unassigned')}
      />
    </View>
  );
}
