import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FaceButtonProps } from '../../components/live/FaceButton';
import { ProgressRim } from '../components/ProgressRim';
import { WatchPrompt } from '../components/WatchPrompt';
import type { MeasurementState } from './measurement';

interface MeasurementGateProps {
  measurement: MeasurementState;
  action: FaceButtonProps;
  children: ReactElement | null;
}

/** Displays the phases that precede every measurement, and children in all others. */
export function MeasurementGate({
  measurement: { phase, stillnessProgress },
  action,
  children,
}: MeasurementGateProps): ReactElement | null {
  const { t } = useTranslation();

  if (phase === 'lower_arm') {
    return (
      <WatchPrompt
        icon="arrow-down-circle-outline"
        title={t('capture.watch.lowerArm')}
        hint={t('capture.watch.lowerArmHint')}
        action={action}
        rim={<ProgressRim segmentCount={1} filledCount={stillnessProgress} />}
      />
    );
  }
  if (phase === 'no_sensors' || phase === 'no_compass') {
    return (
      <WatchPrompt
        icon="alert-circle-outline"
        tone="warning"
        title={t('capture.watch.unavailable')}
        action={action}
      />
    );
  }
  return children;
}
