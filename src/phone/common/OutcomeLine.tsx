import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { isSuccessfulOutcome, type ActionOutcome } from '../../core/model/actionOutcome';
import { useActionText } from '../../i18n/useActionText';

/** Each result has its own shape, so that color is not the only cue. */
const RESULT_ICONS = {
  ok: { name: 'checkmark-circle', tone: 'success' },
  demo: { name: 'flask', tone: 'primary' },
  failed: { name: 'alert-circle', tone: 'error' },
  offline: { name: 'cloud-offline', tone: 'error' },
} as const;

export function OutcomeLine({ outcome }: { outcome: ActionOutcome }): ReactElement {
  const { t } = useTranslation();
  const message = useActionText().formatActionMessage(outcome.message);
  const hubDetail = outcome.message.code === 'hub_rejected' ? outcome.message.detail : null;
  return (
    <View className="flex-row gap-1.5">
      <View className="h-5 justify-center">
        <Icon {...RESULT_ICONS[outcome.result]} size={15} />
      </View>
      <View className="flex-1">
        <Text variant="label" tone={isSuccessfulOutcome(outcome) ? 'muted' : 'error'}>
          {outcome.result === 'demo' ? `${t('common.demo')} · ${message}` : message}
        </Text>
        {hubDetail ? (
          <Text variant="caption" tone="muted">
            {hubDetail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
