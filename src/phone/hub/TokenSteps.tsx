import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const STEP_KEYS = ['openProfile', 'createToken', 'copyToken'] as const;

/** A non-null baseUrl adds a link to the page of that hub on which tokens are created. */
export function TokenSteps({ baseUrl }: { baseUrl: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <Text role="heading" font="medium">
        {t('hub.tokenSteps.title')}
      </Text>
      {STEP_KEYS.map((stepKey, index) => (
        <View key={stepKey} className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-surface-raised">
            <Text variant="caption" font="mono" tone="primary">
              {index + 1}
            </Text>
          </View>
          <Text variant="label" tone="muted" className="flex-1 pt-0.5">
            {t(`hub.tokenSteps.${stepKey}`)}
          </Text>
        </View>
      ))}
      {baseUrl !== null && (
        <Button
          variant="accent"
          size="small"
          icon="open-outline"
          label={t('hub.tokenSteps.openHub')}
          onPress={() => Linking.openURL(`${baseUrl}/profile/security`)}
          className="-my-1 self-start"
        />
      )}
    </Card>
  );
}
