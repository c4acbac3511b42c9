import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { isCaptureFailure, type CaptureSessionStatus } from '../../core/capture/captureStatus';
import { CAPTURE_STATUS_STYLES } from './captureStatusStyles';

interface CaptureStatusProps {
  status: CaptureSessionStatus;
  onRetry: () => void;
}

/** Says what a capture session is waiting for, or why it ended. */
export function CaptureStatus({ status, onRetry }: CaptureStatusProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View aria-live="polite" collapsable={false} className="min-h-16 flex-row items-center gap-3">
        <IconTile {...CAPTURE_STATUS_STYLES[status]} />
        <View className="flex-1">
          <Text font="medium">{t(`capture.status.${status}.title`)}</Text>
          <Text variant="label" tone="muted">
            {t(`capture.status.${status}.message`)}
          </Text>
        </View>
      </View>
      {isCaptureFailure(status) ? (
        <Button label={t('common.tryAgain')} variant="tonal" onPress={onRetry} />
      ) : null}
    </Card>
  );
}
