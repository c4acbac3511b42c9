import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { isCaptureFailure, type CaptureSessionStatus } from '../../core/capture/captureStatus';
import type { Tone } from '../../theme/tokens';

const STATUS_ICONS: Record<CaptureSessionStatus, { icon: IconName; tone: Tone }> = {
  connecting: { icon: 'watch-outline', tone: 'primary' },
  no_watch: { icon: 'watch-outline', tone: 'warning' },
  unreachable: { icon: 'bluetooth-outline', tone: 'warning' },
  open_watch: { icon: 'watch-outline', tone: 'warning' },
  link_lost: { icon: 'unlink-outline', tone: 'warning' },
  lower_arm: { icon: 'arrow-down-outline', tone: 'primary' },
  countdown: { icon: 'timer-outline', tone: 'primary' },
  recording: { icon: 'locate-outline', tone: 'primary' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'muted' },
  timed_out: { icon: 'hourglass-outline', tone: 'error' },
  no_sensors: { icon: 'alert-circle-outline', tone: 'error' },
  no_compass: { icon: 'compass-outline', tone: 'error' },
};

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
        <IconTile {...STATUS_ICONS[status]} />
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
