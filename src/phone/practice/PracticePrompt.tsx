import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import { GESTURE_KINDS } from '../../core/model/trigger';

/** Replaces the attempt list until the first attempt. */
export function PracticePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center pt-2">
      <View className="flex-row gap-2">
        {GESTURE_KINDS.map((kind) => (
          <IconTile key={kind} icon={<TriggerIcon trigger={kind} />} />
        ))}
      </View>
      <Text role="heading" variant="title" className="mt-3 text-center">
        {t('practice.empty.title')}
      </Text>
      <Text tone="muted" className="mt-1 max-w-80 text-center">
        {t('practice.empty.message')}
      </Text>
    </View>
  );
}
