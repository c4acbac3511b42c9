import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PolarView } from '../../components/PolarView';
import { Text } from '../../components/Text';
import type { CompassLayout } from './compassLayout';

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const LETTER_OFFSET = 20;

export function CompassLetters({ layout }: { layout: CompassLayout }): ReactElement[] {
  const { t } = useTranslation();
  return CARDINAL_POINTS.map((cardinalPoint, index) => (
    <PolarView
      key={cardinalPoint}
      headingDeg={index * 90}
      radius={layout.outerRadius + LETTER_OFFSET}
    >
      <Text
        variant="footnote"
        font="mono"
        tone={cardinalPoint === 'north' ? 'default' : 'subtle'}
        allowFontScaling={false}
      >
        {t(`directions.compass.${cardinalPoint}`)}
      </Text>
    </PolarView>
  ));
}
