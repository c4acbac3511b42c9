import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DonePrompt } from './DonePrompt';
import { MeasurementGate } from './MeasurementGate';
import { TimeoutPrompt } from './TimeoutPrompt';
import { useMeasurement } from './useMeasurement';

/** "Lower your arm": measures on which wrist, and which way round, the watch is worn. */
export function AxisCalibrationScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const measurement = useMeasurement(null, onClose);
  const action = { label: t('watch.notNow'), onPress: onClose };

  if (measurement.isTimedOut)
    return <TimeoutPrompt onRetry={measurement.restartMeasurement} action={action} />;
  return (
    <MeasurementGate measurement={measurement} action={action}>
      {measurement.phase === 'done' ? <DonePrompt title={t('common.done')} /> : null}
    </MeasurementGate>
  );
}
