import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorScreen } from '../../components/EditorScreen';
import { InfoCard } from '../../components/InfoCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { AppLogo } from './AppLogo';

const PRIVACY_TOPICS = [
  { topic: 'tracking', icon: 'eye-off-outline' },
  { topic: 'token', icon: 'key-outline' },
  { topic: 'storage', icon: 'phone-portrait-outline' },
  { topic: 'link', icon: 'bluetooth-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { services } = usePhoneRuntime();

  return (
    <EditorScreen title={t('settings.about.title')}>
      <View className="items-center gap-1 py-2">
        <AppLogo />
        <Text variant="display" className="pt-2">
          {t('common.appName')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('settings.about.nameMeaning')}
        </Text>
        <Text variant="caption" font="mono" tone="primary">
          {t('settings.about.version', { version: services.appVersion })}
        </Text>
      </View>

      <SectionHeader title={t('settings.privacy.title')} />
      {PRIVACY_TOPICS.map(({ topic, icon }) => (
        <InfoCard
          key={topic}
          icon={icon}
          title={t(`settings.privacy.${topic}.title`)}
          description={t(`settings.privacy.${topic}.message`)}
        />
      ))}
      <Text variant="caption" tone="subtle" className="px-4 pt-3 text-center">
        {t('settings.about.disclaimer')}
      </Text>
    </EditorScreen>
  );
}
