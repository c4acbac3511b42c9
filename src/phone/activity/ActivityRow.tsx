import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { ActionLogEntry } from '../../core/model/actionLog';
import { useFormatters } from '../../i18n/useFormatters';
import { OutcomeLine } from '../common/OutcomeLine';

export function ActivityRow({ entry }: { entry: ActionLogEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <View accessible className="flex-row items-center gap-3 border-b border-outline py-3">
      <View role="img" collapsable={false} aria-label={t(`common.triggers.${entry.trigger}`)}>
        <IconTile icon={<TriggerIcon trigger={entry.trigger} />} />
      </View>
      <View className="flex-1">
        <Text font="medium" numberOfLines={2}>
          {entry.deviceName}
        </Text>
        <OutcomeLine outcome={entry} />
      </View>
      <Text variant="footnote" font="mono" tone="subtle">
        {formatTime(entry.at)}
      </Text>
    </View>
  );
}
