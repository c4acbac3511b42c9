import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { LiveFace } from '../../components/live/LiveFace';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { PointingLocation } from '../../core/live/pointingLocation';
import { hasDirection } from '../../core/model/zone';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { DemoDeviceRow } from './DemoDeviceRow';
import { createDemoLiveSession } from './demoLiveSession';
import { TriggerButtons } from './TriggerButtons';
import { useDemoAim } from './useDemoAim';

const LARGE_FACE_SIZE = 227;
const SMALL_FACE_SIZE = 192;

interface DemoRoomProps {
  location: PointingLocation;
  onRoomPress: () => void;
}

/** The Live face, which stays in view above the scrolling gestures and devices. */
export function DemoRoom({
  location: { room, devices },
  onRoomPress,
}: DemoRoomProps): ReactElement {
  const { t } = useTranslation();
  const runtime = usePhoneRuntime();
  const faceSize = useIsShortWindow() ? SMALL_FACE_SIZE : LARGE_FACE_SIZE;
  const { mappings, profiles } = useHomeStore((state) => state.home);
  const [session] = useState(() => createDemoLiveSession(runtime));
  const engagedDeviceId = useStore(session.store, (state) => state.engagedDeviceId);
  const { headingDeg, dragGesture, aimAtDevice } = useDemoAim(session, devices);

  useEffect(() => session.setDevices(devices), [session, devices]);
  useEffect(() => session.resetState, [session]);

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="items-center gap-2 px-4 pb-2">
          <View className="overflow-hidden rounded-full border-[6px] border-surface-selected">
            <ThemeProvider scheme="watch" className="">
              <View className="bg-background p-0.5">
                <LiveFace
                  size={faceSize}
                  store={session.store}
                  scene={{
                    devices,
                    mappings,
                    profiles,
                    sensorAvailability: 'all',
                    needsToken: false,
                  }}
                  headingDeg={headingDeg}
                  roomName={room.name}
                  route="demo"
                  touchHandlers={session.touchHandlers}
                  onRoomPress={onRoomPress}
                />
              </View>
            </ThemeProvider>
          </View>
          <Text variant="caption" tone="muted" className="text-center">
            {t('live.demo.dragHint')}
          </Text>
        </View>
      </GestureDetector>
      <ScreenScrollView>
        <TriggerButtons onPress={session.performTrigger} />
        {devices.length > 0 ? <SectionHeader title={t('live.demo.devices')} /> : null}
        {devices.map((device) => (
          <DemoDeviceRow
            key={device.id}
            device={device}
            isEngaged={device.id === engagedDeviceId}
            onPress={() =>
              hasDirection(device) ? aimAtDevice(device) : router.navigate(`/devices/${device.id}`)
            }
          />
        ))}
      </ScreenScrollView>
    </>
  );
}
