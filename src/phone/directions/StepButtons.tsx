import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { GuidedDirections } from './useGuidedDirections';

export function StepButtons({ guide }: { guide: GuidedDirections }): ReactElement {
  const { t } = useTranslation();
  const { previousDevice } = guide;
  return (
    <View className="flex-row gap-2">
      <Button
        label={t('directions.step.redoPrevious')}
        variant="secondary"
        size="large"
        isDisabled={!previousDevice}
        onPress={() => previousDevice && guide.redoDevice(previousDevice)}
        className="flex-1"
      />
      <Button
        label={t('directions.step.skip')}
        variant="secondary"
        size="large"
        onPress={guide.skipDevice}
        className="flex-1"
      />
    </View>
  );
}
