import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FaceButtonProps } from '../../components/live/FaceButton';
import { Text } from '../../components/Text';
import { COUNTDOWN_SECONDS } from '../../core/capture/captureTiming';
import type { DirectionRequest } from '../../core/link/captureMessages';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';
import { ProgressRim } from '../components/ProgressRim';
import { WatchPrompt } from '../components/WatchPrompt';
import { Figure } from './Figure';
import type { MeasurementState } from './measurement';

interface DirectionPromptProps extends Pick<DirectionRequest, 'label' | 'step'> {
  measurement: MeasurementState;
  action: FaceButtonProps;
}

/** Names the target during the countdown, and then shows the live heading while the rim fills. */
export function DirectionPrompt({
  label,
  step,
  measurement: { phase, countdownSeconds, headingDeg, stillnessProgress },
  action,
}: DirectionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees, formatNumber } = useFormatters();
  const isCountdown = phase !== 'recording';
  const heading = headingDeg === null ? '–' : formatDegrees(roundBearingDeg(headingDeg));

  return (
    <WatchPrompt
      title={label}
      hint={t(isCountdown ? 'capture.watch.aimHint' : 'capture.watch.holdStill')}
      action={action}
      rim={
        isCountdown ? (
          <ProgressRim segmentCount={COUNTDOWN_SECONDS} filledCount={countdownSeconds} />
        ) : (
          <ProgressRim segmentCount={1} filledCount={stillnessProgress} />
        )
      }
    >
      <View className="flex-row gap-1.5 pt-1">
        <Text variant="caption" font="medium" tone="primary" allowFontScaling={false}>
          {t(isCountdown ? 'capture.watch.getReady' : 'capture.watch.pointNow')}
        </Text>
        {step ? (
          <Text variant="caption" font="mono" tone="muted" allowFontScaling={false}>
            {`${formatNumber(step.index + 1)}/${formatNumber(step.count)}`}
          </Text>
        ) : null}
      </View>
      <Figure value={isCountdown ? formatNumber(countdownSeconds) : heading} />
    </WatchPrompt>
  );
}
