import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FaceButtonProps } from '../../components/live/FaceButton';
import { Text } from '../../components/Text';
import { COUNTDOWN_SECONDS } from '../../core/capture/captureTiming';
import type { DirectionRequest } from '../../core/link/captureMessages';
import { roundBearingDeg } from '../../core/pointing/angles';
import { useFormatters } from '../../i18n/useFormatters';
import { ProgressRim } from '../components/ProgressRim';
import { WatchPrompt } from '../components/WatchPrompt';
import { LargeNumber } from './LargeNumber';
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
  const isAiming = isCountdown || headingDeg === null;
  const hint = t(isAiming ? 'capture.watch.aimHint' : 'capture.watch.holdStill');

  return (
    <WatchPrompt
      title={label}
      hint={step ? `${formatNumber(step.index + 1)}/${formatNumber(step.count)} · ${hint}` : hint}
      action={action}
      rim={
        isCountdown ? (
          <ProgressRim segmentCount={COUNTDOWN_SECONDS} filledCount={countdownSeconds} />
        ) : (
          <ProgressRim segmentCount={1} filledCount={stillnessProgress} />
        )
      }
    >
      <Text
        variant="caption"
        font="medium"
        tone="primary"
        allowFontScaling={false}
        className="pt-1"
      >
        {t(isCountdown ? 'capture.watch.getReady' : 'capture.watch.pointNow')}
      </Text>
      <LargeNumber value={isCountdown ? formatNumber(countdownSeconds) : heading} />
    </WatchPrompt>
  );
}
