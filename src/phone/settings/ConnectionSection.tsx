import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '../../components/NavigationRow';
import { HubStatusBadge } from '../hub/HubStatusBadge';
import { useHubStore } from '../runtime/PhoneRuntimeContext';

export function ConnectionSection(): ReactElement {
  const { t } = useTranslation();
  const connection = useHubStore((state) => state.connection);
  const hubAddress = connection?.baseUrl.replace(/^https?:\/\//, '');

  return (
    <>
      <NavigationRow
        icon="server-outline"
        title={connection ? t('settings.hub.title') : t('settings.hub.connect')}
        caption={hubAddress ?? t('settings.hub.connectCaption')}
        captionFont={connection ? 'mono' : 'regular'}
        titleBadge={connection && <HubStatusBadge connection={connection} />}
        onPress={() => router.navigate('/hub')}
      />
      <NavigationRow
        icon="watch-outline"
        title={t('settings.watchLink.title')}
        caption={t('settings.watchLink.caption')}
        onPress={() => router.navigate('/watch-link')}
      />
    </>
  );
}
