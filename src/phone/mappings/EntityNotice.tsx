import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useEntityStore } from '../runtime/PhoneRuntimeContext';
import type { EntityProblem } from './useDeviceEntity';

interface EntityNoticeProps {
  deviceId: string;
  problem: EntityProblem;
}

export function EntityNotice({ deviceId, problem }: EntityNoticeProps): ReactElement {
  const { t } = useTranslation();
  const loadEntities = useEntityStore((state) => state.loadEntities);
  const handlersByProblem: Record<EntityProblem, () => void> = {
    unlinked: () => router.dismissTo(`/devices/${deviceId}`),
    missing: () => router.navigate('/relink'),
    unreachable: () => void loadEntities(),
    unauthorized: () => router.navigate('/hub'),
    noHub: () => router.navigate('/hub'),
  };

  return (
    <Notice
      tone={problem === 'unauthorized' ? 'error' : 'warning'}
      title={t(`mappings.notices.${problem}.title`)}
      message={t(`mappings.notices.${problem}.message`)}
      action={{
        label: t(`mappings.notices.${problem}.action`),
        onPress: handlersByProblem[problem],
      }}
    />
  );
}
