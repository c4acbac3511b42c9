import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { DeviceIcon } from '../../components/DeviceIcon';
import { RowContent } from '../../components/RowContent';
import { Sheet } from '../../components/Sheet';
import type { Device } from '../../core/model/device';

interface UnassignedPickerSheetProps {
  devices: Device[];
  onConfirm: (deviceIds: string[]) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function UnassignedPickerSheet({
  devices,
  onConfirm,
  onClose,
}: UnassignedPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function setSelected(deviceId: string, isSelected: boolean): void {
    setSelectedIds((ids) =>
      isSelected ? [...ids, deviceId] : ids.filter((id) => id !== deviceId),
    );
  }

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t('rooms.unassigned.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('rooms.addDevices.confirm', { count: selectedIds.length })}
          size="large"
          isDisabled={selectedIds.length === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      }
    >
      <FlashList
        data={devices}
        extraData={selectedIds}
        keyExtractor={(device) => device.id}
        renderItem={({ item: device }) => (
          <Checkbox
            label={device.name}
            isChecked={selectedIds.includes(device.id)}
            onChange={(isChecked) => setSelected(device.id, isChecked)}
            className="px-4 py-2"
          >
            <RowContent
              icon={
                <DeviceIcon
                  entityId={device.entityId}
                  domain={device.domain}
                  deviceClass={device.deviceClass}
                  tone="primary"
                />
              }
              title={device.name}
              caption={device.entityId ?? undefined}
              captionFont="mono"
            />
          </Checkbox>
        )}
      />
    </Sheet>
  );
}
