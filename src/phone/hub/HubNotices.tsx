import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useIsDemo } from '../common/useIsDemo';
import { useEntityStore, useHomeStore, useHubStore } from '../runtime/PhoneRuntimeContext';

/** Counts the devices without an entity and, once the hub has answered, those whose entity is gone. */
function useUnlinkedDeviceCount(): number {
  const devices = useHomeStore(({ home }) => home.devices);
  const { status, entitiesById, loadEntities } = useEntityStore((state) => state);
  const shouldLoad = status === 'idle' && devices.length > 0;
  const hasEntityList = status === 'ready' || entitiesById.size > 0;

  useEffect(() => {
    if (shouldLoad) void loadEntities();
  }, [shouldLoad, loadEntities]);

  return devices.filter(
    ({ entityId }) => entityId === null || (hasEntityList && !entitiesById.has(entityId)),
  ).length;
}

/** Shows the first problem that keeps gestures from acting on the hub, if there is one. */
export function HubNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { connection, needsToken } = useHubStore((state) => state);
  const isDemo = useIsDemo();
  const unlinkedCount = useUnlinkedDeviceCount();

  if (!isDemo && (needsToken || !connection)) {
    const problem = needsToken ? 'checkToken' : 'noHub';
    return (
      <Notice
        tone={needsToken ? 'error' : 'warning'}
        icon={needsToken ? 'key-outline' : 'server-outline'}
        title={t(`hub.${problem}.title`)}
        message={t(`hub.${problem}.message`)}
        action={{ label: t(`hub.${problem}.action`), onPress: () => router.navigate('/hub') }}
      />
    );
  }
  if (unlinkedCount === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="unlink-outline"
      title={t('hub.relink.pending', { count: unlinkedCount })}
      message={t('hub.relink.explanation')}
      action={{ label: t('hub.relink.title'), onPress: () => router.navigate('/relink') }}
    />
  );
}
