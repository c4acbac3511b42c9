import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { FaceButton, type FaceButtonProps } from '../../components/live/FaceButton';
import { WatchPrompt } from '../components/WatchPrompt';

interface TimeoutPromptProps {
  onRetry: () => void;
  action: FaceButtonProps;
}

export function TimeoutPrompt({ onRetry, action }: TimeoutPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Pressable role="button" onPress={onRetry} className="flex-1 active:opacity-pressed">
        <WatchPrompt
          icon="refresh"
          tone="warning"
          title={t('common.tryAgain')}
          hint={t('capture.watch.timedOutHint')}
        />
      </Pressable>
      <FaceButton {...action} />
    </>
  );
}
