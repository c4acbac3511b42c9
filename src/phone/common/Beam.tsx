import { useId, type ReactElement } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { createArcPath, createSectorPath } from '../../components/polarGeometry';
import { useTheme } from '../../theme/ThemeProvider';

interface BeamProps {
  headingDeg: number;
  sweepDeg: number;
  radius: number;
  dotRadius: number;
}

/** Tino's mark: a dot at the SVG origin, with a beam that ends in an arc. */
export function Beam({ headingDeg, sweepDeg, radius, dotRadius }: BeamProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const arc = { startDeg: headingDeg - sweepDeg / 2, sweepDeg };
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="0" cy="0" r={radius}>
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.06} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.46} />
        </RadialGradient>
      </Defs>
      <Path d={createSectorPath(arc, dotRadius * 2, radius)} fill={`url(#${gradientId})`} />
      <Path
        d={createArcPath(arc, radius)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle r={dotRadius} fill={colors.foreground} />
    </>
  );
}
