import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Device } from '../../core/model/device';
import { DEGREES_PER_RADIAN } from '../../core/pointing/angles';
import { useTheme } from '../../theme/ThemeProvider';
import { GestureGlyph } from './GestureGlyph';
import { Glow } from './Glow';
import { HoldRing } from './HoldRing';
import type { LiveStore } from './liveStore';
import type { LiveScene, LiveView } from './liveView';
import { FACE_CENTER, FACE_UNITS } from './rimGeometry';
import { ZoneArc } from './ZoneArc';

const MARKER_PATH = 'M100 13.5L104.5 20.5H95.5Z';
const CENTER = { x: FACE_CENTER, y: FACE_CENTER };
const GLYPH_BELOW_STATUS = { x: FACE_CENTER, y: 158 };
const GLYPH_BESIDE_ICON = { x: 140, y: 73 };

interface LiveCanvasProps {
  size: number;
  store: LiveStore;
  scene: LiveScene;
  view: LiveView;
  headingDeg: SharedValue<number>;
  pressProgress: SharedValue<number>;
}

/** Draws the zones, which turn with headingDeg under a fixed marker, and the gesture icon. */
export function LiveCanvas({
  size,
  store,
  scene,
  view,
  headingDeg,
  pressProgress,
}: LiveCanvasProps): ReactElement {
  const { colors, getZoneColor } = useTheme();
  const rotation = useDerivedValue(() => [{ rotate: -headingDeg.get() / DEGREES_PER_RADIAN }]);
  const hasCompass = scene.sensorAvailability === 'all';
  const isBottomOccupied = view.isUntrained || view.bottomButton !== null;

  function renderArc(device: Device, centerDeg: number, restingOpacity: number): ReactElement {
    const isDisplayed = device.id === view.device?.id;
    return (
      <ZoneArc
        key={device.id}
        store={store}
        device={device}
        centerDeg={centerDeg}
        color={isDisplayed && view.hasFailed ? colors.error : getZoneColor(device.colorIndex)}
        isDisplayed={isDisplayed}
        restingOpacity={restingOpacity}
      />
    );
  }

  // A zone that does not depend on the heading appears under the marker while it is selected.
  const fixedArcs = scene.devices
    .filter((device) => device.isOverhead || !hasCompass)
    .map((device) => renderArc(device, 0, 0));
  const turningArcs = scene.devices.map((device) =>
    hasCompass && !device.isOverhead && device.bearingDeg !== null
      ? renderArc(device, device.bearingDeg, 0.5)
      : null,
  );

  return (
    <View aria-hidden className="absolute inset-0">
      <Canvas style={{ width: size, height: size }}>
        <Group transform={[{ scale: size / FACE_UNITS }]}>
          {view.device && !view.hasFailed ? (
            <Glow key={view.device.id} color={getZoneColor(view.device.colorIndex)} />
          ) : null}
          <Group opacity={view.actionStatus?.type === 'hold' ? 0 : 1}>
            <Group origin={CENTER} transform={rotation}>
              {turningArcs}
            </Group>
            {fixedArcs}
            {hasCompass ? <Path path={MARKER_PATH} color={colors.foreground} /> : null}
          </Group>
          {view.actionStatus?.type === 'hold' ? (
            <HoldRing color={colors.warning} pressProgress={pressProgress} />
          ) : null}
          {view.lastGesture ? (
            <GestureGlyph
              gesture={view.lastGesture}
              center={isBottomOccupied ? GLYPH_BESIDE_ICON : GLYPH_BELOW_STATUS}
              color={colors.foreground}
            />
          ) : null}
        </Group>
      </Canvas>
    </View>
  );
}
