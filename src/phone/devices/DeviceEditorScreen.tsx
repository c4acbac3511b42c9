import { useState, type ReactElement } from 'react';

import { addDevice, createEmptyDevice } from '../../core/home/deviceEdits';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { useHomeDraft } from '../homeDraft/useHomeDraft';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { DeviceEditor } from './DeviceEditor';

interface DeviceEditorScreenProps {
  deviceId: string;
  positionId: string | null;
}

export function DeviceEditorScreen({
  deviceId,
  positionId,
}: DeviceEditorScreenProps): ReactElement {
  const draft = useHomeDraft();
  const device = draft.home.devices.find(({ id }) => id === deviceId);
  if (!device) return <NotFoundScreen subject="device" />;
  return <DeviceEditor draft={draft} device={device} positionId={positionId} isNew={false} />;
}

export function NewDeviceScreen({ roomId }: { roomId: string | null }): ReactElement {
  const { services } = usePhoneRuntime();
  const [emptyDevice] = useState(() => createEmptyDevice(roomId, '', services));
  const draft = useHomeDraft((home) => addDevice(home, emptyDevice));
  const device = draft.home.devices.find(({ id }) => id === emptyDevice.id);
  const isRoomMissing = roomId !== null && !draft.home.rooms.some(({ id }) => id === roomId);
  if (isRoomMissing) return <NotFoundScreen subject="room" />;
  if (!device) return <NotFoundScreen subject="device" />;
  return <DeviceEditor draft={draft} device={device} positionId={null} isNew />;
}
