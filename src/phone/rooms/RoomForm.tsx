import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Href } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useHeaderDivider } from '../../components/useHeaderDivider';
import type { Device } from '../../core/model/device';
import { hasMapping, listRoomDevices } from '../../core/model/homeQueries';
import { SCREEN_GUTTER } from '../../theme/tokens';
import { CompassPreview } from '../compass/CompassPreview';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { PositionChips } from '../zones/PositionChips';
import { useSelectedPosition } from '../zones/useSelectedPosition';
import { AddDevicesButton } from './AddDevicesButton';
import { PositionSection } from './PositionSection';
import { ReferenceCard } from './ReferenceCard';
import { RoomCompassCard } from './RoomCompassCard';
import { RoomDeviceRow } from './RoomDeviceRow';

interface RoomFormProps {
  draft: HomeDraft;
  roomId: string;
  /** A new room starts with nameField; an existing one starts with its compass. */
  isNew: boolean;
  nameField: ReactElement;
  onOpenScreen: (href: Href) => void;
}

export function RoomForm({
  draft,
  roomId,
  isNew,
  nameField,
  onOpenScreen,
}: RoomFormProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Device>>(null);
  const { dividerClassName, onScroll } = useHeaderDivider();
  const liveHeadingDeg = useSharedValue<number | null>(null);
  const selection = useSelectedPosition(draft.home, roomId);
  const { positionId } = selection;
  const location = { roomId, positionId };
  const devices = listRoomDevices(draft.home, roomId, positionId);

  function openAtPosition(pathname: string): void {
    onOpenScreen({ pathname, params: positionId === null ? {} : { positionId } });
  }

  function showPosition(addedPositionId: string): void {
    selection.selectPosition(addedPositionId);
    listRef.current?.scrollToTop();
  }

  const header = (
    <View className="gap-2 pb-2">
      {isNew && <View className="-mb-4 pt-2">{nameField}</View>}
      <PositionChips {...selection} />
      {devices.length > 0 && (
        <RoomCompassCard
          draft={draft}
          location={location}
          devices={devices}
          liveHeadingDeg={liveHeadingDeg}
          onSetDirections={() => openAtPosition(`/rooms/${roomId}/directions`)}
        />
      )}
      <SectionHeader title={t('rooms.editor.devices')} />
      {devices.length === 0 && (
        <Card isPadded={false} className="flex-row items-center gap-3.5 p-3.5">
          <CompassPreview devices={devices} />
          <RowContent
            title={t('rooms.editor.noDevices.title')}
            caption={t('rooms.editor.noDevices.message')}
          />
        </Card>
      )}
    </View>
  );

  const footer = (
    <View className="gap-2">
      <AddDevicesButton draft={draft} roomId={roomId} onOpenScreen={onOpenScreen} />
      {!isNew && <View className="-mb-4 pt-4">{nameField}</View>}
      <SectionHeader title={t('rooms.reference.title')} />
      <ReferenceCard draft={draft} location={location} liveHeadingDeg={liveHeadingDeg} />
      <PositionSection
        draft={draft}
        roomId={roomId}
        positions={selection.positions}
        onAdded={showPosition}
      />
    </View>
  );

  return (
    <View className={`flex-1 ${dividerClassName}`}>
      <FlashList
        ref={listRef}
        data={devices}
        keyExtractor={(device) => device.id}
        renderItem={({ item: device }) => (
          <RoomDeviceRow
            device={device}
            roomDevices={devices}
            hasActions={hasMapping(draft.home.mappings, device.id)}
            onPress={() => openAtPosition(`/devices/${device.id}`)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER }}
      />
    </View>
  );
}
