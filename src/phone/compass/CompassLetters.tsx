import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getPoint, type CompassLayout } from './compassGeometry';

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const LETTER_OFFSET = 20;

export function CompassLetters({ layout }: { layout: CompassLayout }): ReactElement[] {
  const { t } = useTranslation();
  return CARDINAL_POINTS.map((cardinalPoint, index) => {
    const { x, y } = getPoint(index * 90, layout.outerRadius + LETTER_OFFSET);
    return (
      <View
        key={cardinalPoint}
        className="absolute"
        style={{ transform: [{ translateX: x }, { translateY: y }] }}
      >
        <Text
          variant="footnote"
          font="mono"
          tone={cardinalPoint === 'north' ? 'default' : 'subtle'}
          allowFontScaling={false}
        >
          {t(`directions.compass.${cardinalPoint}`)}
        </Text>
      </View>
    );
  });
}
