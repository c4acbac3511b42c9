import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigateBack';
import { OptionSheet } from '../../components/OptionSheet';
import { findPointingLocation } from '../../core/live/pointingLocation';
import { useIsDemo } from '../common/useIsDemo';
import { useLoadSampleHome } from '../demo/useLoadSampleHome';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { DemoRoom } from './DemoRoom';

export function DemoLiveScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const isDemo = useIsDemo();
  const loadSampleHome = useLoadSampleHome();
  const [roomId, setRoomId] = useState<string | null>(null);
  const [isRoomSheetOpen, setIsRoomSheetOpen] = useState(false);
  const location = findPointingLocation(home, { roomId, positionId: null });
  const title = t('live.demo.title');

  // Outside demo mode the same controls would switch real devices.
  if (!isDemo) {
    return (
      <EditorScreen title={title}>
        <EmptyState
          icon="flask-outline"
          title={t('live.demo.demoOff.title')}
          message={t('live.demo.demoOff.message')}
          action={{ label: t('common.close'), onPress: navigateBack }}
        />
      </EditorScreen>
    );
  }
  if (!location) {
    return (
      <EditorScreen title={title}>
        <EmptyState
          icon="watch-outline"
          title={t('live.demo.noRooms.title')}
          message={t('live.demo.noRooms.message')}
          action={{
            label: t('live.demo.noRooms.action'),
            onPress: loadSampleHome,
          }}
        />
      </EditorScreen>
    );
  }
  return (
    <EditorScreen title={title} subtitle={t('live.demo.subtitle')} isScrollable={false}>
      <DemoRoom
        key={location.room.id}
        location={location}
        onRoomPress={() => setIsRoomSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isRoomSheetOpen}
        title={t('live.demo.rooms')}
        options={home.rooms.map(({ id, name }) => ({ value: id, label: name }))}
        value={location.room.id}
        onSelect={setRoomId}
        onClose={() => setIsRoomSheetOpen(false)}
      />
    </EditorScreen>
  );
}
