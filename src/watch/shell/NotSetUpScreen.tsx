import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WatchPrompt } from '../components/WatchPrompt';
import { useSnapshotStore } from '../runtime/WatchRuntimeContext';

/** Replaces Live and the Room Picker while the watch has no room. */
export function NotSetUpScreen(): ReactElement {
  const { t } = useTranslation();
  const hasHub = useSnapshotStore(({ snapshot }) => Boolean(snapshot?.hub ?? snapshot?.demoMode));
  const textKey = hasHub ? 'noRooms' : 'notSetUp';
  return (
    <WatchPrompt
      icon={hasHub ? 'home-outline' : 'phone-portrait-outline'}
      title={t(`watch.${textKey}.title`)}
      hint={t(`watch.${textKey}.hint`)}
    />
  );
}
