import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { WatchReport } from '../../core/link/watchReport';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentTimeMs } from '../common/useCurrentTimeMs';

interface DetailRowProps {
  label: string;
  value: string;
  font?: 'medium' | 'mono';
}

function DetailRow({ label, value, font = 'medium' }: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="label" font={font}>
        {value}
      </Text>
    </View>
  );
}

interface WatchDetailsProps {
  report: WatchReport;
  lastSyncAt: string | null;
  /** False while report.route is stale: the watch is out of reach, or the sync is paused. */
  isRouteKnown: boolean;
}

export function WatchDetails({
  report,
  lastSyncAt,
  isRouteKnown,
}: WatchDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatNumber } = useFormatters();
  const timeMs = useCurrentTimeMs();
  const { route, sensorAvailability, sampleRateHz } = report;

  return (
    <Card className="gap-3">
      {lastSyncAt !== null && (
        <DetailRow
          label={t('watchLink.details.lastSync')}
          value={`${formatDay(lastSyncAt, timeMs)}, ${formatTime(lastSyncAt)}`}
        />
      )}
      {isRouteKnown && (
        <DetailRow label={t('watchLink.details.route')} value={t(`watchLink.routes.${route}`)} />
      )}
      <DetailRow
        label={t('watchLink.details.sensors')}
        value={t(`watchLink.sensors.${sensorAvailability ?? 'unknown'}`)}
      />
      {sampleRateHz !== null && sensorAvailability !== 'none' && (
        <DetailRow
          label={t('watchLink.details.sampleRate')}
          value={t('watchLink.details.hertz', { rate: formatNumber(sampleRateHz) })}
          font="mono"
        />
      )}
    </Card>
  );
}
