import { useEffect, useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { CenteredSvg } from '../../components/CenteredSvg';
import { Icon } from '../../components/Icon';
import { createArcPath } from '../../components/polarGeometry';
import { PolarView } from '../../components/PolarView';
import { LONG_TIMING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { Beam } from '../common/Beam';

// Lengths are in scene units, measured from the dot. The scene is scaled to the available space.
const SCENE_RADIUS = 356;
const SCENE_SIZE = 2 * SCENE_RADIUS;
const RING_RADII = [110, 190, 270, 350];
const BEAM_RADIUS = 270;
/** The rectangle around the dot and the devices. Only the rings extend beyond it. */
const CONTENT_BOX = { width: 390, height: 350, centerX: 48, centerY: -128 };

const TELEVISION = { icon: 'tv', headingDeg: -17, ringRadius: 270, colorIndex: 4 } as const;
const THERMOSTAT = { icon: 'thermometer', headingDeg: 82, ringRadius: 190, colorIndex: 2 } as const;
const LAMP = { headingDeg: 32, radius: 214, outlineColor: '#c98f0a' };
const ZONE_WIDTH_DEG = 22;
const GLOW_RADIUS = 64;
const GLOW_COLOR = '#ffd666';
const SWEEP_DURATION_MS = 1100;

/** A beam that turns to a lamp and switches it on. It fills the height that the text leaves. */
export function WelcomeIllustration(): ReactElement {
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      className="pointer-events-none min-h-44 grow items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CONTENT_BOX.width, layout.height / CONTENT_BOX.height, 1))
      }
    >
      <View
        className="absolute items-center justify-center"
        style={{
          width: SCENE_SIZE,
          height: SCENE_SIZE,
          transform: [
            { scale },
            { translateX: -CONTENT_BOX.centerX },
            { translateY: -CONTENT_BOX.centerY },
          ],
        }}
      >
        <RoomLayer />
        <AnimatedLayer />
      </View>
    </View>
  );
}

function RoomLayer(): ReactElement {
  const { colors, getZoneColor } = useTheme();
  const devices = [TELEVISION, THERMOSTAT];
  return (
    <>
      <CenteredSvg radius={SCENE_RADIUS}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={colors.outline}
            opacity={1.3 - radius / SCENE_RADIUS}
          />
        ))}
        {devices.map(({ icon, headingDeg, ringRadius, colorIndex }) => (
          <Path
            key={icon}
            d={createArcPath(
              { startDeg: headingDeg - ZONE_WIDTH_DEG / 2, sweepDeg: ZONE_WIDTH_DEG },
              ringRadius,
            )}
            fill="none"
            stroke={getZoneColor(colorIndex)}
            strokeOpacity={0.6}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
      </CenteredSvg>
      {devices.map(({ icon, headingDeg, ringRadius, colorIndex }) => (
        <PolarView key={icon} headingDeg={headingDeg} radius={ringRadius - 34}>
          <Icon name={`${icon}-outline`} size={28} color={getZoneColor(colorIndex)} />
        </PolarView>
      ))}
    </>
  );
}

function AnimatedLayer(): ReactElement {
  const glowId = useId();
  const beamHeadingDeg = useSharedValue<number>(TELEVISION.headingDeg);
  const lampOpacity = useSharedValue(0);
  const beamStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${beamHeadingDeg.get()}deg` }],
  }));
  const lampStyle = useAnimatedStyle(() => ({ opacity: lampOpacity.get() }));

  useEffect(() => {
    const sweepTiming = { ...LONG_TIMING, duration: SWEEP_DURATION_MS };
    beamHeadingDeg.set(withTiming(LAMP.headingDeg, sweepTiming));
    lampOpacity.set(withDelay(SWEEP_DURATION_MS, withTiming(1, LONG_TIMING)));
  }, [beamHeadingDeg, lampOpacity]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, beamStyle]}>
        <CenteredSvg radius={SCENE_RADIUS}>
          <Beam headingDeg={0} sweepDeg={36} radius={BEAM_RADIUS} dotRadius={9} />
        </CenteredSvg>
      </Animated.View>
      <PolarView headingDeg={LAMP.headingDeg} radius={LAMP.radius}>
        <Animated.View style={lampStyle}>
          <CenteredSvg radius={GLOW_RADIUS}>
            <Defs>
              <RadialGradient id={glowId}>
                <Stop offset="0" stopColor={GLOW_COLOR} stopOpacity={0.4} />
                <Stop offset="0.5" stopColor={GLOW_COLOR} stopOpacity={0.12} />
                <Stop offset="1" stopColor={GLOW_COLOR} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle r={GLOW_RADIUS} fill={`url(#${glowId})`} />
          </CenteredSvg>
          <View className="absolute inset-0 items-center justify-center">
            <Icon name="bulb" size={42} color={GLOW_COLOR} />
          </View>
        </Animated.View>
      </PolarView>
      <PolarView headingDeg={LAMP.headingDeg} radius={LAMP.radius}>
        <Icon name="bulb-outline" size={42} color={LAMP.outlineColor} />
      </PolarView>
    </>
  );
}
