import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { getAdviceCode, getFailureOutcome } from './hubAdvice';
import type { HubTestState } from './useHubForm';

export function HubTestNotice({ testState }: { testState: HubTestState }): ReactElement | null {
  const { t } = useTranslation();
  if (testState.status === 'passed') {
    return <Notice tone="success" title={t('hub.outcomes.ok')} message={t('hub.advice.ok')} />;
  }
  if (testState.status !== 'failed') return null;

  return (
    <Notice
      tone="error"
      title={t(`hub.outcomes.${getFailureOutcome(testState.errorCode)}`)}
      message={t(`hub.advice.${getAdviceCode(testState.errorCode, testState.baseUrl)}`)}
    />
  );
}
