import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { deleteDevice } from '../../core/home/deviceEdits';
import type { Device } from '../../core/model/device';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';

/** Removes the devices that a real hub will never have, such as those of the sample home. */
export function DeleteUnmatchedButton({ devices }: { devices: Device[] }): ReactElement | null {
  const { t } = useTranslation();
  const updateHome = useHomeStore((state) => state.updateHome);
  const runWrite = useRetryableWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  if (devices.length === 0) return null;

  function deleteDevices(): void {
    setIsConfirming(false);
    const deviceIds = devices.map((device) => device.id);
    void runWrite(() => updateHome((home) => deviceIds.reduce(deleteDevice, home)));
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t('hub.relink.deletion.action')}
        onPress={() => setIsConfirming(true)}
        className="my-2"
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('hub.relink.deletion.title', { count: devices.length })}
        message={t('hub.relink.deletion.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteDevices}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
