import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';

const STEPS = ['pair', 'install', 'open'] as const;

export function InstallSteps({ isPaired }: { isPaired: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('watchLink.install.title')} />
      <Card className="gap-4">
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <RowContent
              icon={
                step === 'pair' && isPaired ? (
                  <Icon name="checkmark" tone="success" />
                ) : (
                  <Text font="mono" tone="primary">
                    {index + 1}
                  </Text>
                )
              }
              title={t(`watchLink.install.${step}.title`)}
              caption={t(`watchLink.install.${step}.caption`)}
            />
          </View>
        ))}
      </Card>
    </>
  );
}
