import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { HubConnection } from '../../core/model/hubConnection';
import { useIsDemo } from '../common/useIsDemo';
import { useHubStore } from '../runtime/PhoneRuntimeContext';

const STATUS_TONES = {
  ok: 'success',
  unauthorized: 'error',
  unreachable: 'warning',
  unknown: 'muted',
  paused: 'muted',
} as const;

export function HubStatusBadge({ connection }: { connection: HubConnection }): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const needsToken = useHubStore((state) => state.needsToken);
  const connectionStatus = needsToken ? 'unauthorized' : connection.status;
  const status = isDemo ? 'paused' : connectionStatus;
  return <Badge label={t(`settings.hub.status.${status}`)} tone={STATUS_TONES[status]} />;
}
