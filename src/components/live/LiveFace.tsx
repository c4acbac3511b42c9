import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Route } from '../../core/link/watchReport';
import type { LiveTouchHandlers } from '../../core/live/liveController';
import { HOLD_DURATION_MS } from '../../core/live/liveState';
import { RING_TIMING } from './HoldRing';
import { LiveCanvas } from './LiveCanvas';
import { LiveFooter } from './LiveFooter';
import { LiveReadout } from './LiveReadout';
import type { LiveStore } from './liveStore';
import { getLiveView, type LiveScene } from './liveView';
import { RoomButton } from './RoomButton';

interface LiveFaceProps {
  size: number;
  store: LiveStore;
  scene: LiveScene;
  headingDeg: SharedValue<number>;
  roomName: string;
  route: Route;
  touchHandlers: LiveTouchHandlers;
  /** Leaves only the canvas, which stays mounted because Skia leaks a native window per canvas. */
  hasOverlay?: boolean;
  onRoomPress: () => void;
  onChooseDevice?: () => void;
}

/** The Live screen, as the watch and the phone's demo both show it. */
export function LiveFace({
  size,
  store,
  scene,
  headingDeg,
  roomName,
  route,
  touchHandlers,
  hasOverlay = false,
  onRoomPress,
  onChooseDevice,
}: LiveFaceProps): ReactElement {
  const view = useStore(
    store,
    useShallow((state) => getLiveView(state, scene)),
  );
  const pressProgress = useSharedValue(0);
  const isHoldPrompt = view.actionStatus?.type === 'hold';

  function handlePressIn(): void {
    touchHandlers.startTouch();
    if (isHoldPrompt)
      pressProgress.set(withTiming(1, { ...RING_TIMING, duration: HOLD_DURATION_MS }));
  }

  function handlePressOut(): void {
    touchHandlers.endTouch();
    pressProgress.set(0);
  }

  return (
    <View style={{ width: size, height: size }}>
      <LiveCanvas
        size={size}
        store={store}
        scene={scene}
        view={view}
        headingDeg={headingDeg}
        pressProgress={pressProgress}
      />
      {hasOverlay ? null : (
        <>
          <Pressable
            role="button"
            testID="live-face"
            delayLongPress={HOLD_DURATION_MS}
            onPressIn={handlePressIn}
            onPressOut={handlePressOut}
            onPress={touchHandlers.tapDisplayedDevice}
            onLongPress={isHoldPrompt ? touchHandlers.confirmHold : undefined}
            className="absolute inset-0 active:opacity-pressed"
          >
            <LiveReadout size={size} scene={scene} view={view} />
          </Pressable>
          <RoomButton roomName={roomName} route={route} onPress={onRoomPress} />
          <LiveFooter view={view} touchHandlers={touchHandlers} onChooseDevice={onChooseDevice} />
        </>
      )}
    </View>
  );
}
