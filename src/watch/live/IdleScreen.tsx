import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { WatchPrompt } from '../components/WatchPrompt';

export function IdleScreen({ onResume }: { onResume: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable role="button" onPress={() => onResume()} className="flex-1 active:opacity-pressed">
      <WatchPrompt
        icon="moon-outline"
        tone="subtle"
        title={t('watch.idle.title')}
        hint={t('watch.idle.hint')}
      />
    </Pressable>
  );
}
