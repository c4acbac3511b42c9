import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigateBack';
import { Notice } from '../../components/Notice';
import { moveDevice } from '../../core/home/deviceEdits';
import type { Device } from '../../core/model/device';
import { listUnassignedDevices } from '../../core/model/homeQueries';
import { SCREEN_GUTTER } from '../../theme/tokens';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { RoomPickerSheet } from './RoomPickerSheet';
import { UnassignedRow } from './UnassignedRow';

export function UnassignedScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const updateHome = useHomeStore((state) => state.updateHome);
  const runWrite = useRetryableWrite();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const devices = listUnassignedDevices(home);

  function assignRoom(deviceId: string, roomId: string | null): void {
    void runWrite(() => updateHome((savedHome) => moveDevice(savedHome, deviceId, roomId)));
  }

  if (devices.length === 0) {
    return (
      <EditorScreen title={t('rooms.unassigned.title')}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('rooms.unassigned.empty.title')}
          message={t('rooms.unassigned.empty.message')}
          action={{ label: t('rooms.unassigned.empty.action'), onPress: navigateBack }}
        />
      </EditorScreen>
    );
  }

  return (
    <EditorScreen
      title={t('rooms.unassigned.title')}
      subtitle={t('rooms.unassigned.summary', { count: devices.length })}
      isScrollable={false}
    >
      <FlashList
        data={devices}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => (
          <UnassignedRow
            device={item}
            onAssign={home.rooms.length > 0 ? () => setSelectedDevice(item) : undefined}
          />
        )}
        ListHeaderComponent={home.rooms.length === 0 ? AddRoomNotice : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER }}
      />
      {selectedDevice && (
        <RoomPickerSheet
          deviceName={selectedDevice.name}
          roomId={null}
          onSelect={(roomId) => assignRoom(selectedDevice.id, roomId)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </EditorScreen>
  );
}

function AddRoomNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pb-2">
      <Notice
        message={t('rooms.unassigned.needsRoom')}
        action={{ label: t('rooms.addRoom'), onPress: () => router.navigate('/rooms/new') }}
      />
    </View>
  );
}
