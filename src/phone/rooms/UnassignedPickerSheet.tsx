import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Sheet } from '../../components/Sheet';
import type { Device } from '../../core/model/device';
import { SCREEN_GUTTER } from '../../theme/tokens';
import { DeviceRowContent } from './DeviceRowContent';

/** A FlashList needs a full-height sheet, which a shorter list would leave mostly empty. */
const MAX_CONTENT_SIZED_ROW_COUNT = 10;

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
  const isVirtualized = devices.length > MAX_CONTENT_SIZED_ROW_COUNT;

  function setSelected(deviceId: string, isSelected: boolean): void {
    setSelectedIds((ids) =>
      isSelected ? [...ids, deviceId] : ids.filter((id) => id !== deviceId),
    );
  }

  function renderDevice(device: Device): ReactElement {
    return (
      <Checkbox
        label={device.name}
        isChecked={selectedIds.includes(device.id)}
        onChange={(isChecked) => setSelected(device.id, isChecked)}
        className="py-2"
      >
        <DeviceRowContent device={device} />
      </Checkbox>
    );
  }

  return (
    <Sheet
      isOpen
      isFullHeight={isVirtualized}
      title={t('rooms.unassigned.title')}
      subtitle={t('rooms.unassigned.summary', { count: devices.length })}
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
      {isVirtualized ? (
        <FlashList
          data={devices}
          extraData={selectedIds}
          keyExtractor={(device) => device.id}
          renderItem={({ item }) => renderDevice(item)}
          contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
        />
      ) : (
        <View>
          {devices.map((device) => (
            <Fragment key={device.id}>{renderDevice(device)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
