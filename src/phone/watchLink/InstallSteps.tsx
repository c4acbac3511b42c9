import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { LinkStatus } from './linkStatus';

const STEPS = ['pair', 'install', 'open'] as const;

const COMPLETED_STEP_COUNTS: Partial<Record<LinkStatus, number>> = {
  no_watch: 0,
  app_missing: 1,
  never_synced: 2,
};

/** Renders nothing once the watch is set up. */
export function InstallSteps({ status }: { status: LinkStatus }): ReactElement | null {
  const { t } = useTranslation();
  const completedStepCount = COMPLETED_STEP_COUNTS[status];
  if (completedStepCount === undefined) return null;

  return (
    <>
      <SectionHeader title={t('watchLink.install.title')} />
      <Card className="gap-4">
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <RowContent
              icon={
                index < completedStepCount ? (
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
