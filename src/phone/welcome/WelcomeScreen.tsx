import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { PendingWipeNotice } from '../common/PendingWipeNotice';
import { useIsSetUp } from '../common/useIsSetUp';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { WelcomeIllustration } from './WelcomeIllustration';

const WORDMARK_STYLE = { fontSize: 46, lineHeight: 54, letterSpacing: -1.4 };

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { enterDemoMode } = usePhoneRuntime();
  const runWrite = useRetryableWrite();
  const isSetUp = useIsSetUp();
  if (isSetUp) return <Redirect href="/" />;

  return (
    <ScreenFrame>
      <ScrollView contentContainerClassName="grow overflow-hidden">
        <Button
          variant="text"
          size="small"
          label={t('welcome.restore')}
          onPress={() => router.navigate('/backup')}
          className="z-10 mr-2.5 self-end"
        />
        <WelcomeIllustration />
        <View className="gap-2 px-6 pb-4">
          <Text role="heading" variant="display" style={WORDMARK_STYLE}>
            {t('common.appName')}
          </Text>
          <Text variant="heading" font="regular" tone="muted" className="pb-4">
            {t('welcome.tagline')}
          </Text>
          <PendingWipeNotice />
          <Button
            size="large"
            label={t('welcome.connect')}
            onPress={() => router.navigate('/hub')}
          />
          <Button
            size="large"
            variant="secondary"
            label={t('welcome.tryDemo')}
            onPress={() => runWrite(enterDemoMode)}
          />
          <View className="flex-row items-center justify-center gap-1.5 pt-2">
            <Icon name="lock-closed-outline" size={13} />
            <Text variant="caption" tone="muted" className="shrink">
              {t('welcome.privacy')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
