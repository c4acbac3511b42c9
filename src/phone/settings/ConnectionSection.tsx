import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { NavigationRow } from '../../components/NavigationRow';
import { useIsDemo } from '../common/useIsDemo';
import { useHubStore } from '../runtime/PhoneRuntimeContext';

const STATUS_TONES = {
  ok: 'success',
  unauthorized: 'error',
  unreachable: 'warning',
  unknown: 'muted',
  paused: 'muted',
} as const;

function useHubStatus(): keyof typeof STATUS_TONES | null {
  const status = useHubStore(({ connection }) => connection?.status);
  const needsToken = useHubStore((state) => state.needsToken);
  const isDemo = useIsDemo();
  if (status === undefined) return null;
  if (isDemo) return 'paused';
  return needsToken ? 'unauthorized' : status;
}

export function ConnectionSection(): ReactElement {
  const { t } = useTranslation();
  const hubAddress = useHubStore(({ connection }) =>
    connection?.baseUrl.replace(/^https?:\/\//, ''),
  );
  const status = useHubStatus();

  return (
    <>
      <NavigationRow
        icon="server-outline"
        title={status ? t('settings.hub.title') : t('settings.hub.connect')}
        caption={hubAddress ?? t('settings.hub.connectCaption')}
        captionFont={status ? 'mono' : 'regular'}
        titleBadge={
          status && <Badge label={t(`settings.hub.status.${status}`)} tone={STATUS_TONES[status]} />
        }
        onPress={() => router.push('/hub')}
      />
      <NavigationRow
        icon="watch-outline"
        title={t('settings.watchLink.title')}
        caption={t('settings.watchLink.caption')}
        onPress={() => router.push('/watch-link')}
      />
    </>
  );
}
