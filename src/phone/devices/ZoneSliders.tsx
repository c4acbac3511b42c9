import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { TickSlider } from '../../components/TickSlider';
import { MAX_BEARING_DEG, MAX_PITCH_DEG } from '../../core/model/limits';
import {
  hasValidPitchBand,
  MAX_ZONE_WIDTH_DEG,
  MIN_ZONE_WIDTH_DEG,
  type Zone,
} from '../../core/model/zone';
import { useFormatters } from '../../i18n/useFormatters';

interface ZoneSlidersProps {
  zone: Zone;
  color: string;
  onChange: (zone: Zone) => void;
}

export function ZoneSliders({ zone, color, onChange }: ZoneSlidersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees, formatSignedDegrees } = useFormatters();
  const headingProps = { color, className: 'flex-1', formatValue: formatDegrees };
  const pitchProps = {
    ...headingProps,
    min: -MAX_PITCH_DEG,
    max: MAX_PITCH_DEG,
    formatValue: formatSignedDegrees,
  };

  return (
    <>
      {!zone.isOverhead && (
        <View className="flex-row gap-6">
          <TickSlider
            {...headingProps}
            label={t('devices.zone.bearing')}
            value={zone.bearingDeg}
            min={0}
            max={MAX_BEARING_DEG}
            isCircular
            onChange={(bearingDeg) => onChange({ ...zone, bearingDeg })}
          />
          <TickSlider
            {...headingProps}
            label={t('devices.zone.width')}
            value={zone.zoneWidthDeg}
            min={MIN_ZONE_WIDTH_DEG}
            max={MAX_ZONE_WIDTH_DEG}
            onChange={(zoneWidthDeg) => onChange({ ...zone, zoneWidthDeg })}
          />
        </View>
      )}
      <View className="flex-row gap-6">
        <TickSlider
          {...pitchProps}
          label={t('devices.zone.pitchMin')}
          value={zone.pitchMinDeg}
          onChange={(pitchMinDeg) => onChange({ ...zone, pitchMinDeg })}
        />
        <TickSlider
          {...pitchProps}
          label={t('devices.zone.pitchMax')}
          value={zone.pitchMaxDeg}
          onChange={(pitchMaxDeg) => onChange({ ...zone, pitchMaxDeg })}
        />
      </View>
      {!hasValidPitchBand(zone) && (
        <Text role="alert" variant="caption" tone="error" className="py-1">
          {t('devices.errors.pitchBand')}
        </Text>
      )}
    </>
  );
}
