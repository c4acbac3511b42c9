import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { findProfile } from '../../core/model/homeQueries';
import type { GestureKind } from '../../core/model/trigger';
import { listTrainingPrompts } from '../../core/training/trainingPlan';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { DeleteProfileButton } from './DeleteProfileButton';
import { GestureAnimation } from './GestureAnimation';
import { TrainingFrame } from './TrainingFrame';

interface InstructionStepProps {
  kind: GestureKind;
  onStart: () => void;
}

export function InstructionStep({ kind, onStart }: InstructionStepProps): ReactElement {
  const { t } = useTranslation();
  const profile = useHomeStore(({ home }) => findProfile(home.profiles, kind));
  const countTip =
    kind === 'snap'
      ? t('training.instruction.snapCountTip')
      : t('training.instruction.countTip', { sampleCount: listTrainingPrompts(kind).length });

  return (
    <TrainingFrame
      step="instruction"
      title={t(`training.instruction.${kind}.title`)}
      description={t(`training.instruction.${kind}.description`)}
      footer={<Button label={t('training.instruction.start')} size="large" onPress={onStart} />}
    >
      <GestureAnimation kind={kind} />
      <Tip icon="locate-outline" text={t('training.instruction.poseTip')} />
      <Tip icon="watch-outline" text={countTip} />
      {profile && <DeleteProfileButton kind={kind} />}
    </TrainingFrame>
  );
}

function Tip({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-1 pt-2">
      <Icon name={icon} tone="primary" />
      <Text variant="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
