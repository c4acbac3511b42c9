import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { IconTile } from '../../components/IconTile';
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
        <Card key={topic} isPadded={false} className="flex-row gap-3 p-3.5">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text font="medium">{t(`settings.privacy.${topic}.title`)}</Text>
            <Text variant="label" tone="muted">
              {t(`settings.privacy.${topic}.message`)}
            </Text>
          </View>
        </Card>
      ))}
      <Text variant="caption" tone="subtle" className="px-4 pt-3 text-center">
        {t('settings.about.disclaimer')}
      </Text>
    </EditorScreen>
  );
}
