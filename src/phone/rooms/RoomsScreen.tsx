import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LargeTitleListScreen } from '../../components/LargeTitleListScreen';
import { LargeTitleScreen } from '../../components/LargeTitleScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { deleteRoom } from '../../core/home/roomEdits';
import { useIsDemo } from '../common/useIsDemo';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useLoadSampleHome } from '../demo/useLoadSampleHome';
import { HubNotices } from '../hub/HubNotices';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { listRoomSummaries, type RoomSummary } from './listRoomSummaries';
import { RoomCard } from './RoomCard';
import { UnassignedSection } from './UnassignedSection';

function openNewRoom(): void {
  router.navigate('/rooms/new');
}

export function RoomsScreen(): ReactElement {
  const hasRooms = useHomeStore((state) => state.home.rooms.length > 0);
  return hasRooms ? <RoomList /> : <EmptyRooms />;
}

function RoomList(): ReactElement {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const updateHome = useHomeStore((state) => state.updateHome);
  const isDemo = useIsDemo();
  const runWrite = useRetryableWrite();
  const [pendingDeletion, setPendingDeletion] = useState<RoomSummary | null>(null);
  const roomCountText = t('rooms.roomCount', { count: home.rooms.length });
  const deviceCountText = t('rooms.deviceCount', { count: home.devices.length });

  function confirmDeletion(roomId: string): void {
    setPendingDeletion(null);
    void runWrite(() => updateHome((savedHome) => deleteRoom(savedHome, roomId)));
  }

  return (
    <>
      <LargeTitleListScreen
        title={t('rooms.title')}
        subtitle={`${roomCountText} · ${deviceCountText}`}
        actions={<HeaderActions />}
        listHeader={
          <>
            <HubNotices />
            {isDemo && (
              <NavigationRow
                icon="play-outline"
                title={t('rooms.demoLive.title')}
                caption={t('rooms.demoLive.caption')}
                onPress={() => router.navigate('/demo/live')}
              />
            )}
          </>
        }
        data={listRoomSummaries(home)}
        keyExtractor={({ room }) => room.id}
        renderItem={({ item }) => (
          <View className="pb-2">
            <RoomCard {...item} onDelete={() => setPendingDeletion(item)} />
          </View>
        )}
        ListFooterComponent={UnassignedSection}
      />
      {pendingDeletion && (
        <ConfirmDialog
          isOpen
          title={t('rooms.delete.title', { name: pendingDeletion.room.name })}
          message={t('rooms.delete.message', { count: pendingDeletion.devices.length })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => confirmDeletion(pendingDeletion.room.id)}
          onCancel={() => setPendingDeletion(null)}
        />
      )}
    </>
  );
}

function EmptyRooms(): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const loadSampleHome = useLoadSampleHome();
  const sampleHomeAction = {
    label: t('rooms.empty.loadSampleHome'),
    onPress: loadSampleHome,
  };

  return (
    <LargeTitleScreen title={t('rooms.title')} actions={<HeaderActions />}>
      <HubNotices />
      <EmptyState
        icon="home-outline"
        title={t('rooms.empty.title')}
        message={t('rooms.empty.message')}
        action={{ label: t('rooms.addRoom'), icon: 'add', onPress: openNewRoom }}
        secondaryAction={isDemo ? sampleHomeAction : undefined}
      />
      <UnassignedSection />
    </LargeTitleScreen>
  );
}

function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const hasRooms = useHomeStore((state) => state.home.rooms.length > 0);
  return (
    <>
      {isDemo && (
        <Badge label={t('common.demo')} tone="primary" icon="flask-outline" className="mr-1" />
      )}
      <IconButton
        icon="download-outline"
        label={t('rooms.importDevices')}
        onPress={() => router.navigate('/import')}
      />
      {hasRooms && <IconButton icon="add" label={t('rooms.addRoom')} onPress={openNewRoom} />}
    </>
  );
}
