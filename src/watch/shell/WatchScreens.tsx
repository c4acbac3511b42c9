import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { findPointingLocation } from '../../core/live/pointingLocation';
import { EMPTY_HOME } from '../../core/model/home';
import { AxisCalibrationScreen } from '../capture/AxisCalibrationScreen';
import { createCaptureHost } from '../capture/captureHost';
import { CaptureScreen } from '../capture/CaptureScreen';
import { RealignScreen } from '../capture/RealignScreen';
import { IdleScreen } from '../live/IdleScreen';
import { LiveScreen } from '../live/LiveScreen';
import { createLiveSession } from '../live/liveSession';
import { PermissionNoticeScreen } from '../permission/PermissionNoticeScreen';
import { RoomPickerScreen } from '../rooms/RoomPickerScreen';
import {
  usePreferencesStore,
  useSnapshotStore,
  useWatchRuntime,
} from '../runtime/WatchRuntimeContext';
import { NoticeScreen } from './NoticeScreen';
import { NotSetUpScreen } from './NotSetUpScreen';
import { useBackKey } from './useBackKey';
import { useWatchNavigation } from './useWatchNavigation';
import { useWatchNotice } from './useWatchNotice';

/** Live stays mounted, and at most one other screen covers it. */
export function WatchScreens(): ReactElement {
  const runtime = useWatchRuntime();
  const [liveSession] = useState(() => createLiveSession(runtime));
  const [captureHost] = useState(() => createCaptureHost(runtime));
  const home = useSnapshotStore((state) => state.snapshot?.home ?? EMPTY_HOME);
  const preferences = usePreferencesStore((state) => state.preferences);
  const sensorAvailability = useStore(liveSession.store, (state) => state.sensorAvailability);
  const isIdle = useStore(liveSession.store, (state) => state.isIdle);
  const isCapturing = useStore(captureHost.store, (state) => state.session !== null);
  const location = findPointingLocation(home, preferences);
  const { notice, dismissNotice } = useWatchNotice();
  const { screen, openScreen, closeScreen } = useWatchNavigation(location, sensorAvailability);

  function renderOverlay(): ReactElement | null {
    if (isCapturing) return <CaptureScreen host={captureHost} />;
    if (notice) return <NoticeScreen notice={notice} onClose={dismissNotice} />;
    if (!location) return <NotSetUpScreen />;
    if (sensorAvailability === null) return null;

    switch (screen) {
      case 'live':
        return null;
      case 'calibration':
        return <AxisCalibrationScreen onClose={closeScreen} />;
      case 'realign':
        return <RealignScreen location={location} onClose={closeScreen} />;
      case 'devices':
        return sensorAvailability === 'all' ? null : (
          <PermissionNoticeScreen
            sensorAvailability={sensorAvailability}
            devices={location.devices}
            onClose={closeScreen}
          />
        );
      case 'rooms':
        return (
          <RoomPickerScreen
            home={home}
            location={location}
            sensorAvailability={sensorAvailability}
            onRealign={() => openScreen('realign')}
            onSwitchWrist={() => openScreen('calibration')}
            onClose={closeScreen}
          />
        );
    }
  }

  function getBackAction(): (() => void) | null {
    if (isCapturing) return captureHost.cancelSession;
    if (notice) return dismissNotice;
    return screen === 'live' ? null : closeScreen;
  }

  const overlay = renderOverlay();
  const isLiveVisible = overlay === null;
  const hasOverlay = !isLiveVisible || isIdle;

  useBackKey(getBackAction());
  useEffect(() => liveSession.setVisible(isLiveVisible), [liveSession, isLiveVisible]);
  useEffect(() => liveSession.startSession(), [liveSession]);
  useEffect(() => captureHost.startHost(), [captureHost]);

  return (
    <View className="flex-1 items-center justify-center">
      <LiveScreen
        session={liveSession}
        location={location}
        home={home}
        hasOverlay={hasOverlay}
        onRoomPress={() => openScreen('rooms')}
        onChooseDevice={() => openScreen('devices')}
      />
      {hasOverlay ? (
        <View className="absolute inset-0 bg-background">
          {overlay ?? <IdleScreen onResume={liveSession.leaveIdle} />}
        </View>
      ) : null}
    </View>
  );
}
