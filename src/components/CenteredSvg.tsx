import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

/** A decorative square SVG whose origin is its center. */
export function CenteredSvg({
  radius,
  children,
}: {
  radius: number;
  children: ReactNode;
}): ReactElement {
  const size = 2 * radius;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      {children}
    </Svg>
  );
}
