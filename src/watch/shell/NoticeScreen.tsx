import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WatchPrompt } from '../components/WatchPrompt';
import type { WatchNotice } from './useWatchNotice';

interface NoticeScreenProps {
  notice: WatchNotice;
  onClose: () => void;
}

export function NoticeScreen({ notice, onClose }: NoticeScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WatchPrompt
      icon={notice === 'unreadable_data' ? 'alert-circle-outline' : 'arrow-up-circle-outline'}
      tone="warning"
      title={t(`watch.notices.${notice}.title`)}
      hint={t(`watch.notices.${notice}.hint`)}
      action={{ label: t('common.close'), onPress: onClose }}
    />
  );
}
