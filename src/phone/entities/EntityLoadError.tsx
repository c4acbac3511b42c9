import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { MAX_ENTITY_COUNT } from '../../core/model/limits';
import { getAdviceCode } from '../hub/hubAdvice';
import type { EntityErrorCode } from '../runtime/entityStore';
import { useHubStore } from '../runtime/PhoneRuntimeContext';

interface EntityLoadErrorProps {
  errorCode: EntityErrorCode;
  onRetry: () => void;
  /** Called before Hub Connection opens, so that a sheet can close. */
  onNavigate?: () => void;
}

export function EntityLoadError({
  errorCode,
  onRetry,
  onNavigate,
}: EntityLoadErrorProps): ReactElement {
  const { t } = useTranslation();
  const baseUrl = useHubStore(({ connection }) => connection?.baseUrl);

  function openHubConnection(): void {
    onNavigate?.();
    router.navigate('/hub');
  }

  if (!baseUrl || errorCode === 'no_hub' || errorCode === 'unauthorized') {
    const problem = errorCode === 'unauthorized' ? 'checkToken' : 'noHub';
    return (
      <EmptyState
        tone={problem === 'checkToken' ? 'error' : 'warning'}
        icon={problem === 'checkToken' ? 'key-outline' : 'server-outline'}
        title={t(`hub.${problem}.title`)}
        message={t(`hub.${problem}.message`)}
        action={{ label: t(`hub.${problem}.action`), onPress: openHubConnection }}
      />
    );
  }

  const isTooLarge = errorCode === 'too_many_entities';
  const adviceCode = getAdviceCode(errorCode, baseUrl);
  return (
    <EmptyState
      tone="warning"
      icon={isTooLarge ? 'layers-outline' : 'cloud-offline-outline'}
      title={t(isTooLarge ? 'hub.entities.tooMany' : 'hub.entities.unreachable')}
      message={t(`hub.advice.${adviceCode}`, { maxEntityCount: MAX_ENTITY_COUNT })}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
      secondaryAction={{ label: t('hub.entities.editConnection'), onPress: openHubConnection }}
    />
  );
}
