import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigateBack';
import type { RoomLocation } from '../../core/home/positionEdits';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { GuidedDirectionsFlow } from './GuidedDirectionsFlow';

export function GuidedDirectionsScreen({ roomId, positionId }: RoomLocation): ReactElement {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const room = home.rooms.find(({ id }) => id === roomId);
  const position = home.positions.find(({ id }) => id === positionId);
  if (!room) return <NotFoundScreen subject="room" />;
  if (positionId !== null && position?.roomId !== roomId) return <NotFoundScreen subject="route" />;

  if (!home.devices.some((device) => device.roomId === roomId && device.enabled)) {
    return (
      <EditorScreen title={t('directions.start')} subtitle={room.name}>
        <EmptyState
          icon="compass-outline"
          title={t('directions.empty.title')}
          message={t('directions.empty.message')}
          action={{ label: t('common.close'), onPress: navigateBack }}
        />
      </EditorScreen>
    );
  }
  return (
    <GuidedDirectionsFlow
      location={{ roomId, positionId }}
      locationName={(position ?? room).name}
    />
  );
}
