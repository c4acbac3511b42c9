import type { IconName } from '../../components/Icon';
import type { CaptureSessionStatus } from '../../core/capture/captureStatus';
import type { Tone } from '../../theme/tokens';

export const CAPTURE_STATUS_STYLES = {
  connecting: { icon: 'watch-outline', tone: 'primary' },
  no_watch: { icon: 'watch-outline', tone: 'warning' },
  unreachable: { icon: 'bluetooth-outline', tone: 'warning' },
  open_watch: { icon: 'watch-outline', tone: 'warning' },
  link_lost: { icon: 'unlink-outline', tone: 'warning' },
  lower_arm: { icon: 'arrow-down-outline', tone: 'primary' },
  countdown: { icon: 'timer-outline', tone: 'primary' },
  recording: { icon: 'locate-outline', tone: 'primary' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'warning' },
  timed_out: { icon: 'hourglass-outline', tone: 'error' },
  no_sensors: { icon: 'alert-circle-outline', tone: 'error' },
  no_compass: { icon: 'compass-outline', tone: 'error' },
} satisfies Record<CaptureSessionStatus, { icon: IconName; tone: Tone }>;
