import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { createArcPath, createSectorPath } from '../../components/polarGeometry';
import { getTintStyle } from '../../theme/getTintStyle';
import { useTheme } from '../../theme/ThemeProvider';
import { PALETTES, ZONE_COLORS } from '../../theme/tokens';
import { LINK_STATUS_STYLES, type LinkStatus } from './linkStatus';

const WIDTH = 290;
const HEIGHT = 128;
const STATUS_RADIUS = 18;
const BEAM_ARC = { startDeg: -24, sweepDeg: 48 };
const ZONE_ARCS = [BEAM_ARC, { startDeg: 75, sweepDeg: 40 }, { startDeg: 215, sweepDeg: 55 }];

function PhoneShape(): ReactElement {
  const { colors, zoneColors } = useTheme();
  return (
    <G transform="translate(-100 0)">
      <Rect
        x={-31}
        y={-56}
        width={62}
        height={112}
        rx={13}
        fill={colors.surface}
        stroke={colors.outlineStrong}
        strokeWidth={1.5}
      />
      <Circle cy={-48} r={2} fill={colors.outlineStrong} />
      <Rect x={-22} y={-36} width={26} height={5} rx={2.5} fill={colors.foregroundMuted} />
      {zoneColors.slice(0, ZONE_ARCS.length).map((color, index) => (
        <G key={color} transform={`translate(0 ${index * 22 - 14})`}>
          <Rect x={-23} y={-9} width={46} height={18} rx={6} fill={colors.surfaceRaised} />
          <Circle cx={-14} r={3.5} fill={color} />
          <Rect x={-6} y={-1.5} width={22} height={3} rx={1.5} fill={colors.outlineStrong} />
        </G>
      ))}
    </G>
  );
}

function WatchShape({
  isDimmed,
  hasZones,
}: {
  isDimmed: boolean;
  hasZones: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform="translate(104 0)" opacity={isDimmed ? 0.5 : 1}>
      <Rect
        x={-19}
        y={-60}
        width={38}
        height={120}
        rx={11}
        fill={colors.surfaceRaised}
        stroke={colors.outline}
      />
      <Rect x={33} y={-6} width={7} height={12} rx={3} fill={colors.outlineStrong} />
      <Circle
        r={35}
        fill={PALETTES.watch.background}
        stroke={colors.outlineStrong}
        strokeWidth={1.5}
      />
      {hasZones && (
        <>
          <Path d={createSectorPath(BEAM_ARC, 6, 28)} fill={ZONE_COLORS[0]?.dark} opacity={0.26} />
          {ZONE_ARCS.map((arc, index) => (
            <Path
              key={arc.startDeg}
              d={createArcPath(arc, 28)}
              fill="none"
              stroke={ZONE_COLORS[index]?.dark}
              strokeWidth={3}
              strokeLinecap="round"
            />
          ))}
          <Circle r={3} fill={PALETTES.watch.foreground} />
        </>
      )}
    </G>
  );
}

interface LinkIllustrationProps {
  status: LinkStatus;
  /** False draws a blank watch face. */
  hasWatchData: boolean;
}

/** A phone and a watch, joined by a line that shows status. */
export function LinkIllustration({ status, hasWatchData }: LinkIllustrationProps): ReactElement {
  const { tone, icon } = LINK_STATUS_STYLES[status];
  const { scheme, getToneColor } = useTheme();
  const color = getToneColor(tone);

  return (
    <View aria-hidden>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        <PhoneShape />
        <G
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={status === 'synced' ? undefined : [1, 6]}
        >
          <Line x1={-61} x2={-25} />
          <Line x1={25} x2={61} />
        </G>
        <Circle
          r={STATUS_RADIUS}
          fill={getTintStyle(scheme, tone).backgroundColor}
          stroke={color}
          strokeWidth={1.5}
        />
        <WatchShape
          isDimmed={status === 'no_watch' || status === 'out_of_reach'}
          hasZones={hasWatchData}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {status === 'syncing' ? (
          <ActivityIndicator color={color} />
        ) : (
          <Icon name={icon} tone={tone} />
        )}
      </View>
    </View>
  );
}
