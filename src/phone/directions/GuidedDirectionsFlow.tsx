import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { navigateBack } from '../../components/navigateBack';
import { SetupScreen } from '../../components/SetupScreen';
import { isMeasuring } from '../../core/capture/captureStatus';
import { getReference, setZone, type RoomLocation } from '../../core/home/positionEdits';
import { isOverheadDirection, setOverhead } from '../../core/home/zoneCapture';
import type { Device } from '../../core/model/device';
import { listRoomDevices } from '../../core/model/homeQueries';
import { CaptureStatus } from '../capture/CaptureStatus';
import { Compass } from '../compass/Compass';
import { CompassLegend } from '../compass/CompassLegend';
import { SaveFooter } from '../homeDraft/SaveFooter';
import { useDraftNavigation } from '../homeDraft/useDraftNavigation';
import { useHomeDraft } from '../homeDraft/useHomeDraft';
import { FitZonesButton } from '../zones/FitZonesButton';
import { OverheadOffer } from '../zones/OverheadOffer';
import { ReviewRow } from './ReviewRow';
import { StepButtons } from './StepButtons';
import { useGuidedDirections } from './useGuidedDirections';

/** The height around the compass during a capture, when the user has no hand free to scroll. */
const RESERVED_HEIGHT = 420;

interface GuidedDirectionsFlowProps {
  location: RoomLocation;
  /** The name of the position, or of the room for its default position. */
  locationName: string;
}

export function GuidedDirectionsFlow({
  location,
  locationName,
}: GuidedDirectionsFlowProps): ReactElement {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const draft = useHomeDraft();
  const guide = useGuidedDirections(draft, location);
  const { dialogs, saveAndLeave } = useDraftNavigation(draft, draft.saveEdits);

  const { currentDevice, captureStatus } = guide;
  const devices = listRoomDevices(draft.home, location.roomId, location.positionId);
  const { referenceHeadingDeg } = getReference(draft.home, location);
  const capturedCount = Object.keys(guide.directionsByDeviceId).length;
  const overheadCandidates = devices.filter((device) => {
    const direction = guide.directionsByDeviceId[device.id];
    return direction !== undefined && isOverheadDirection(direction) && !device.isOverhead;
  });

  function acceptOverhead(device: Device): void {
    const zone = setOverhead(device, true);
    draft.applyEdit((home) => setZone(home, device.id, location.positionId, zone));
  }

  const frameProps = currentDevice
    ? {
        stepLabel: locationName,
        title: t('directions.step.title', { name: currentDevice.name }),
        footer: <StepButtons guide={guide} />,
      }
    : {
        stepLabel: t('directions.review.stepLabel'),
        title: t('directions.review.title', { count: capturedCount }),
        description: t(
          `directions.review.${capturedCount > 0 ? 'description' : 'skippedDescription'}`,
        ),
        footer: (
          <>
            <FitZonesButton draft={draft} location={location} size="large" />
            <SaveFooter saveErrorCode={draft.saveErrorCode} onSave={saveAndLeave} />
          </>
        ),
      };

  // The capture steps and the review share one tree, so that the Skia canvas stays mounted.
  return (
    <SetupScreen
      {...frameProps}
      stepNumber={Math.min(guide.stepIndex + 1, guide.stepCount)}
      stepCount={guide.stepCount}
      onClose={navigateBack}
    >
      {currentDevice ? (
        <CaptureStatus status={captureStatus} onRetry={guide.restartCapture} />
      ) : (
        overheadCandidates.map((device) => (
          <OverheadOffer
            key={device.id}
            deviceName={device.name}
            onAccept={() => acceptOverhead(device)}
          />
        ))
      )}
      <Card isPadded={false} className="grow justify-center gap-1 px-3 pb-3 pt-2">
        <Compass
          devices={devices}
          selectedDeviceId={currentDevice?.id}
          referenceHeadingDeg={referenceHeadingDeg}
          liveHeadingDeg={isMeasuring(captureStatus) ? guide.liveHeadingDeg : undefined}
          maxSize={windowHeight - RESERVED_HEIGHT}
        />
        <CompassLegend devices={devices} hasReference={referenceHeadingDeg !== null} />
      </Card>
      {!currentDevice &&
        devices.map((device) => (
          <ReviewRow
            key={device.id}
            device={device}
            roomDevices={devices}
            onRedo={() => guide.redoDevice(device)}
          />
        ))}
      {dialogs}
    </SetupScreen>
  );
}
