import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { HubEntity } from '../../core/hub/hubEntity';
import { useIsDemo } from '../common/useIsDemo';
import { AddDemoEntitySheet } from '../demo/AddDemoEntitySheet';
import { EntityListSkeleton } from './EntityListSkeleton';
import { EntityLoadError } from './EntityLoadError';
import { SearchableEntityList, type SearchableEntityListProps } from './SearchableEntityList';
import type { HubEntities } from './useHubEntities';

interface EntityBrowserProps extends SearchableEntityListProps, HubEntities {
  onDemoEntityAdded: (entity: HubEntity) => void;
  /** Called before another screen opens, so that a sheet can close. */
  onNavigate?: () => void;
}

/** The entity list of the real or the demo hub, with its loading, error and empty states. */
export function EntityBrowser(props: EntityBrowserProps): ReactElement {
  const isDemo = useIsDemo();
  return isDemo ? <DemoEntityBrowser {...props} /> : <HubEntityBrowser {...props} />;
}

function HubEntityBrowser(props: EntityBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { index, isLoading, errorCode, reloadEntities, onNavigate } = props;
  if (isLoading) return <EntityListSkeleton />;
  if (!errorCode && index.length > 0) return <SearchableEntityList {...props} />;

  return (
    <ScreenScrollView>
      {errorCode ? (
        <EntityLoadError errorCode={errorCode} onRetry={reloadEntities} onNavigate={onNavigate} />
      ) : (
        <EmptyState
          icon="cube-outline"
          title={t('hub.entities.empty.title')}
          message={t('hub.entities.empty.message')}
          action={{ label: t('common.tryAgain'), onPress: reloadEntities }}
        />
      )}
    </ScreenScrollView>
  );
}

function DemoEntityBrowser(props: EntityBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const addAction: ButtonAction = {
    icon: 'add',
    label: t('demo.add'),
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      {props.index.length > 0 ? (
        <SearchableEntityList
          {...props}
          toolbar={<Button {...addAction} variant="tonal" className="mx-4 mt-1" />}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="flask-outline"
            title={t('demo.empty.title')}
            message={t('demo.empty.message')}
            action={addAction}
          />
        </ScreenScrollView>
      )}
      {isAdding && (
        <AddDemoEntitySheet onAdded={props.onDemoEntityAdded} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
