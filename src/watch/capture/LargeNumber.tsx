import type { ReactElement } from 'react';

import { Text } from '../../components/Text';

interface LargeNumberProps {
  value: string;
  /** Smaller text after value, such as `/10`. */
  suffix?: string;
}

/** The large number of a Capture screen. */
export function LargeNumber({ value, suffix }: LargeNumberProps): ReactElement {
  return (
    <Text
      variant="display"
      font="mono"
      allowFontScaling={false}
      style={{ fontSize: 38, lineHeight: 44, height: 44 }}
    >
      {value}
      {suffix ? (
        <Text
          variant="heading"
          font="mono"
          tone="subtle"
          allowFontScaling={false}
          style={{ lineHeight: 44 }}
        >
          {suffix}
        </Text>
      ) : null}
    </Text>
  );
}
