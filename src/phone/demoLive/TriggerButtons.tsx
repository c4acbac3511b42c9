import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import { TRIGGERS, type Trigger } from '../../core/model/trigger';

export function TriggerButtons({ onPress }: { onPress: (trigger: Trigger) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TRIGGERS.map((trigger) => (
        <Card
          key={trigger}
          isPadded={false}
          onPress={() => onPress(trigger)}
          className="min-h-14 grow basis-[30%] items-center gap-0.5 px-1 py-1.5"
        >
          <TriggerIcon trigger={trigger} />
          <Text variant="caption" font="medium" className="text-center">
            {t(`common.triggers.${trigger}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
