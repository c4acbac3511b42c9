import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { ActionOutcome } from '../../core/model/actionOutcome';
import { OutcomeLine } from '../common/OutcomeLine';

interface TestResultProps {
  outcome: ActionOutcome;
  /** The border and fill, which depend on the container. */
  className: string;
}

export function TestResult({ outcome, className }: TestResultProps): ReactElement {
  const { t } = useTranslation();
  const { code } = outcome.message;
  return (
    <View
      role="status"
      aria-live="polite"
      collapsable={false}
      className={`gap-0.5 px-3.5 py-2.5 ${className}`}
    >
      <OutcomeLine outcome={outcome} />
      {code !== 'state' && (
        <Text variant="caption" tone="muted">
          {t(`mappings.advice.${code}`)}
        </Text>
      )}
    </View>
  );
}
