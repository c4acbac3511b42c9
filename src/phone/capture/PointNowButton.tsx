import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import type { Direction } from '../../core/model/zone';
import { PointNowSheet } from './PointNowSheet';
import type { DirectionCaptureRequest } from './useDirectionCapture';

interface PointNowButtonProps {
  request: DirectionCaptureRequest;
  /** Receives the watch's heading during the capture, and null afterwards. */
  liveHeadingDeg: SharedValue<number | null>;
  onCaptured: (direction: Direction) => void;
}

export function PointNowButton({
  request,
  liveHeadingDeg,
  onCaptured,
}: PointNowButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isCapturing, setIsCapturing] = useState(false);

  function endCapture(): void {
    setIsCapturing(false);
    liveHeadingDeg.set(null);
  }

  return (
    <>
      <Button
        label={t('directions.pointNow')}
        icon="locate-outline"
        variant="tonal"
        size="small"
        onPress={() => setIsCapturing(true)}
      />
      <PointNowSheet
        request={isCapturing ? request : null}
        onDirection={({ headingDeg }) => liveHeadingDeg.set(headingDeg)}
        onCaptured={onCaptured}
        onClose={endCapture}
      />
    </>
  );
}
