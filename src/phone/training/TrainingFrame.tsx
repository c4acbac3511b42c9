import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../components/navigateBack';
import { SetupScreen } from '../../components/SetupScreen';

const STEPS = ['instruction', 'recording', 'result'] as const;

interface TrainingFrameProps {
  step: (typeof STEPS)[number];
  title: string;
  description?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function TrainingFrame({ step, ...screenProps }: TrainingFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SetupScreen
      stepNumber={STEPS.indexOf(step) + 1}
      stepCount={STEPS.length}
      stepLabel={t(`training.${step}.stepLabel`)}
      onClose={navigateBack}
      {...screenProps}
    />
  );
}
