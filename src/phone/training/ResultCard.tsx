import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { GestureProfile } from '../../core/model/gestureProfile';
import { DEGREES_PER_RADIAN } from '../../core/pointing/angles';
import type { TrainingPlot } from '../../core/training/trainingResult';
import { useFormatters } from '../../i18n/useFormatters';
import { BarChart, type BarGroup } from './BarChart';
import { isReliableProfile } from './isReliableProfile';

interface Chart {
  groups: BarGroup[];
  limits: number[];
  limitText: string;
}

function useChart(plot: TrainingPlot): Chart {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  switch (plot.type) {
    case 'peaks':
      return {
        groups: [
          { label: t('training.result.snaps'), values: plot.snapPeaks },
          { label: t('training.result.otherMovements'), values: plot.nonSnapPeaks, isMuted: true },
        ],
        limits: [plot.threshold],
        limitText: t('training.units.acceleration', { value: formatNumber(plot.threshold, 1) }),
      };
    case 'gaps':
      return {
        groups: [{ label: t('training.result.gaps'), values: plot.gapsMs }],
        limits: [plot.windowMinMs, plot.windowMaxMs],
        limitText: t('training.units.window', { min: plot.windowMinMs, max: plot.windowMaxMs }),
      };
    case 'speeds':
      return {
        groups: [{ label: t('training.result.speeds'), values: plot.peaksRadPerS }],
        limits: [plot.thresholdRadPerS],
        limitText: t('training.units.angularVelocity', {
          value: formatNumber(plot.thresholdRadPerS * DEGREES_PER_RADIAN, 0),
        }),
      };
  }
}

interface ResultCardProps {
  profile: GestureProfile;
  plot: TrainingPlot;
}

export function ResultCard({ profile, plot }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { groups, limits, limitText } = useChart(plot);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between">
        <Text variant="label" tone="muted">
          {t('training.result.quality')}
        </Text>
        <Text
          variant="display"
          font="mono"
          tone={isReliableProfile(profile) ? 'success' : 'warning'}
        >
          {formatPercent(profile.quality)}
        </Text>
      </View>
      <BarChart groups={groups} limits={limits} />
      <View className="flex-row items-center justify-between border-t border-outline pt-3">
        <Text variant="label" tone="muted">
          {t(plot.type === 'gaps' ? 'training.result.window' : 'training.result.threshold')}
        </Text>
        <Text variant="label" font="mono">
          {limitText}
        </Text>
      </View>
    </Card>
  );
}
