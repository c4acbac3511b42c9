import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { useFormatters } from '../../i18n/useFormatters';
import { useHubStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

const STATUS_TONES = {
  ok: 'success',
  unauthorized: 'error',
  unreachable: 'warning',
  unknown: 'muted',
} as const;

export function SavedHubCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { clock } = usePhoneRuntime().services;
  const { connection, needsToken } = useHubStore((state) => state);
  if (!connection) return null;

  const status = needsToken ? 'unauthorized' : connection.status;
  const time = formatRelativeTime(connection.lastCheckedAt, clock.getTimeMs());
  return (
    <Card isPadded={false} className="mb-1 flex-row items-center gap-3 px-3.5 py-3">
      <RowContent
        icon="server-outline"
        title={t('hub.connection.hubName')}
        caption={t('hub.connection.lastChecked', { time })}
      />
      <Badge label={t(`settings.hub.status.${status}`)} tone={STATUS_TONES[status]} />
    </Card>
  );
}
