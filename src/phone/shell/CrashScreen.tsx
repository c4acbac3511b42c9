import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';

/** The fallback of the root error boundary. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
        <Card className="gap-1.5">
          <Text variant="overline" tone="muted">
            {t('shell.crash.details')}
          </Text>
          <Text variant="caption" font="mono" tone="muted" selectable>
            {error.message}
          </Text>
        </Card>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
