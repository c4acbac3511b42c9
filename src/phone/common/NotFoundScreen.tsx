import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { resetToRooms } from './resetToRooms';

interface NotFoundScreenProps {
  /** What is missing: an unknown route, or the deleted record that a route names. */
  subject: 'route' | 'room' | 'device';
}

export function NotFoundScreen({ subject }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenScrollView>
        <EmptyState
          icon={subject === 'route' ? 'compass-outline' : 'trash-outline'}
          tone="warning"
          title={t(`shell.notFound.${subject}.title`)}
          message={t(`shell.notFound.${subject}.message`)}
          action={{ label: t('shell.notFound.goToRooms'), onPress: resetToRooms }}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
