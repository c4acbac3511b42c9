import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { useHaptics } from '../../components/useHaptics';
import { isCaptureFailure, isMeasuring } from '../../core/capture/captureStatus';
import type { Direction } from '../../core/model/zone';
import { CAPTURE_STATUS_STYLES } from './captureStatusStyles';
import { DirectionReadout } from './DirectionReadout';
import {
  useDirectionCapture,
  type DirectionCaptureCallbacks,
  type DirectionCaptureRequest,
} from './useDirectionCapture';

interface PointNowSheetProps extends DirectionCaptureCallbacks {
  /** The sheet is open, and the watch measures, while request is not null. */
  request: DirectionCaptureRequest | null;
  /** Called when the user dismisses the sheet, and after onCaptured. */
  onClose: () => void;
}

export function PointNowSheet(props: PointNowSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.request !== null}
      title={t('capture.pointNow.title')}
      subtitle={t('capture.pointNow.subtitle', { label: props.request?.label })}
      onClose={props.onClose}
    >
      <PointNowContent {...props} />
    </Sheet>
  );
}

function PointNowContent({
  request,
  onDirection,
  onCaptured,
  onClose,
}: PointNowSheetProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [liveDirection, setLiveDirection] = useState<Direction | null>(null);
  const { status, restartSession } = useDirectionCapture(request, {
    onDirection(direction) {
      setLiveDirection(direction);
      onDirection?.(direction);
    },
    onCaptured(direction) {
      playHaptic('success');
      onCaptured(direction);
      onClose();
    },
  });
  const { icon, tone } = CAPTURE_STATUS_STYLES[status];

  return (
    <EmptyState
      icon={
        isMeasuring(status) && liveDirection ? <DirectionReadout direction={liveDirection} /> : icon
      }
      tone={tone}
      title={t(`capture.status.${status}.title`)}
      message={t(`capture.status.${status}.message`)}
      action={
        isCaptureFailure(status)
          ? { label: t('common.tryAgain'), onPress: restartSession }
          : undefined
      }
    />
  );
}
