import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon';
import type { FaceButtonProps } from '../../components/live/FaceButton';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { GestureKind } from '../../core/model/trigger';
import {
  isNonSnapPrompt,
  listTrainingPrompts,
  type NonSnapPrompt,
} from '../../core/training/trainingPlan';
import { useFormatters } from '../../i18n/useFormatters';
import { ProgressRim } from '../components/ProgressRim';
import { WatchPrompt } from '../components/WatchPrompt';
import type { HostedSessionState } from './hostedSession';
import { LargeNumber } from './LargeNumber';

const NON_SNAP_ICONS: Record<NonSnapPrompt, IconName> = {
  clap: 'hand-left-outline',
  knock: 'hammer-outline',
  wave: 'hand-right-outline',
  pick_up: 'cafe-outline',
  type: 'keypad-outline',
};

interface TrainingPromptProps {
  kind: GestureKind;
  session: HostedSessionState;
  action: FaceButtonProps;
}

/** Asks for the next sample. Snaps and non-snaps are counted as two rounds of the rim. */
export function TrainingPrompt({
  kind,
  session: { phase, countdownSeconds, eventCount },
  action,
}: TrainingPromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const prompts = listTrainingPrompts(kind);
  const prompt = prompts[eventCount] ?? kind;
  const gestureCount = prompts.filter((entry) => entry === kind).length;
  const promptCount = prompt === kind ? gestureCount : prompts.length - gestureCount;
  const sampleCount = prompt === kind ? eventCount : eventCount - gestureCount;
  const isCountdown = phase !== 'recording';

  return (
    <WatchPrompt
      title={t(isCountdown ? 'capture.watch.getReady' : `capture.watch.prompts.${prompt}.title`)}
      hint={t(`capture.watch.prompts.${prompt}.${isCountdown ? 'title' : 'hint'}`)}
      action={action}
      rim={<ProgressRim segmentCount={promptCount} filledCount={sampleCount} />}
    >
      {isNonSnapPrompt(prompt) ? (
        <Icon name={NON_SNAP_ICONS[prompt]} size={22} tone="primary" />
      ) : (
        <TriggerIcon trigger={prompt} />
      )}
      {isCountdown ? (
        <LargeNumber value={formatNumber(countdownSeconds)} />
      ) : (
        <LargeNumber value={formatNumber(sampleCount)} suffix={`/${formatNumber(promptCount)}`} />
      )}
    </WatchPrompt>
  );
}
