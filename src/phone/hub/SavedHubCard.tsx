import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentTimeMs } from '../common/useCurrentTimeMs';
import { useHubStore } from '../runtime/PhoneRuntimeContext';
import { HubStatusBadge } from './HubStatusBadge';

export function SavedHubCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const timeMs = useCurrentTimeMs();
  const connection = useHubStore((state) => state.connection);
  if (!connection) return null;

  const time = formatRelativeTime(connection.lastCheckedAt, timeMs);
  return (
    <Card isPadded={false} className="mb-1 flex-row items-center gap-3 px-3.5 py-3">
      <RowContent
        icon="server-outline"
        title={t('hub.connection.hubName')}
        caption={t('hub.connection.lastChecked', { time })}
      />
      <HubStatusBadge connection={connection} />
    </Card>
  );
}
