import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { listRelinkProposals } from '../../core/hub/relinkProposals';
import { resetToRooms } from '../common/resetToRooms';
import { EntityListSkeleton } from '../entities/EntityListSkeleton';
import { EntityLoadError } from '../entities/EntityLoadError';
import { useHubEntities } from '../entities/useHubEntities';
import { useEntityStore, useHomeStore } from '../runtime/PhoneRuntimeContext';
import { RelinkEditor } from './RelinkEditor';

export function RelinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLoading, errorCode, reloadEntities } = useHubEntities();
  const entities = useEntityStore((state) => state.entities);
  const home = useHomeStore((state) => state.home);
  const proposals = listRelinkProposals(home, entities);

  if (isLoading) {
    return (
      <EditorScreen title={t('hub.relink.title')} isScrollable={false}>
        <EntityListSkeleton />
      </EditorScreen>
    );
  }
  if (!errorCode && proposals.length > 0) return <RelinkEditor proposals={proposals} />;

  return (
    <EditorScreen title={t('hub.relink.title')}>
      {errorCode ? (
        <EntityLoadError errorCode={errorCode} onRetry={reloadEntities} />
      ) : (
        <EmptyState
          tone="success"
          icon="link-outline"
          title={t('hub.relink.complete.title')}
          message={t('hub.relink.complete.message')}
          action={{ label: t('common.done'), onPress: resetToRooms }}
          secondaryAction={{
            label: t('deviceImport.title'),
            onPress: () => router.navigate('/import'),
          }}
        />
      )}
    </EditorScreen>
  );
}
