import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointingLocation } from '../../core/live/pointingLocation';
import { useFormatters } from '../../i18n/useFormatters';
import { useWatchRuntime } from '../runtime/WatchRuntimeContext';
import { DirectionPrompt } from './DirectionPrompt';
import { createDirectionTask } from './directionTask';
import { DonePrompt } from './DonePrompt';
import { MeasurementGate } from './MeasurementGate';
import { TimeoutPrompt } from './TimeoutPrompt';
import { useMeasurement } from './useMeasurement';

/** The landmark is measured without the current offset, which the new one replaces. */
const NO_HEADING_OFFSET_DEG = 0;

interface RealignScreenProps {
  location: PointingLocation;
  onClose: () => void;
}

export function RealignScreen({
  location: { room, position },
  onClose,
}: RealignScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const runtime = useWatchRuntime();
  const [offsetDeg, setOffsetDeg] = useState(0);
  const positionId = position?.id ?? null;
  const task = createDirectionTask(runtime.services, NO_HEADING_OFFSET_DEG, {
    onCaptured({ headingDeg }) {
      runtime.saveAlignment(room.id, positionId, headingDeg);
      setOffsetDeg(runtime.getHeadingOffsetDeg(room.id, positionId));
    },
  });
  const measurement = useMeasurement(task, onClose);
  const action = { label: t('common.cancel'), onPress: onClose };

  if (measurement.isTimedOut)
    return <TimeoutPrompt onRetry={measurement.restartMeasurement} action={action} />;
  if (measurement.phase === 'done') {
    const offset = formatDegrees(Math.abs(offsetDeg));
    return (
      <DonePrompt title={t('watch.realign.done')} hint={t('watch.realign.offset', { offset })} />
    );
  }
  return (
    <MeasurementGate measurement={measurement} action={action}>
      <DirectionPrompt
        label={(position ?? room).referenceName ?? t('watch.realign.landmark')}
        measurement={measurement}
        action={action}
      />
    </MeasurementGate>
  );
}
