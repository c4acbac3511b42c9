import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { canFitZones, fitRoomZones } from '../../core/home/fitZones';
import type { RoomLocation } from '../../core/home/positionEdits';
import { listRoomDevices } from '../../core/model/homeQueries';
import type { HomeDraft } from '../homeDraft/useHomeDraft';

interface FitZonesButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'className'> {
  draft: HomeDraft;
  location: RoomLocation;
}

/** Proposes fitted zones in draft. It renders nothing until a device has a bearing. */
export function FitZonesButton({
  draft,
  location,
  ...buttonProps
}: FitZonesButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const devices = listRoomDevices(draft.home, location.roomId, location.positionId);
  if (devices.every((device) => device.bearingDeg === null)) return null;

  const isFitted = !canFitZones(devices);
  return (
    <Button
      label={t(isFitted ? 'directions.fit.done' : 'directions.fit.label')}
      icon={isFitted ? 'checkmark' : 'resize-outline'}
      variant="secondary"
      isDisabled={isFitted}
      onPress={() => draft.applyEdit((home) => fitRoomZones(home, location))}
      {...buttonProps}
    />
  );
}
