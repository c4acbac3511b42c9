import { useTranslation } from 'react-i18next';

import type { ActionStatus } from '../../core/live/liveState';
import type { ActionOutcome } from '../../core/model/actionOutcome';
import { hasMapping } from '../../core/model/homeQueries';
import { hasDirection } from '../../core/model/zone';
import { useActionText } from '../../i18n/useActionText';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';
import type { LiveScene, LiveView } from './liveView';

interface StatusLine {
  text: string;
  tone: Tone;
  icon?: IconName;
}

const OUTCOME_STYLES: Record<ActionOutcome['result'], Omit<StatusLine, 'text'>> = {
  ok: { tone: 'success', icon: 'checkmark-circle' },
  demo: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
  offline: { tone: 'error', icon: 'cloud-offline' },
};

/** Returns the two lines in the middle of the Live face. */
export function useLiveLabels(
  { device, actionStatus }: LiveView,
  { devices, mappings, sensorAvailability, needsToken }: LiveScene,
): { title: string; status: StatusLine } {
  const { t } = useTranslation();
  const { formatActionMessage } = useActionText();
  const hasCompass = sensorAvailability === 'all';

  function getActionLine(status: ActionStatus): StatusLine {
    switch (status.type) {
      case 'hold':
        return { text: t('live.holdToConfirm'), tone: 'warning', icon: 'finger-print' };
      case 'sending':
        return { text: t('live.sending'), tone: 'primary', icon: 'paper-plane' };
      case 'no_action':
        return { text: t('live.noAction'), tone: 'muted', icon: 'remove-circle-outline' };
      case 'outcome': {
        const { result, message } = status.outcome;
        return { text: formatActionMessage(message), ...OUTCOME_STYLES[result] };
      }
    }
  }

  function getStatusLine(hint: string): StatusLine {
    if (actionStatus) return getActionLine(actionStatus);
    if (!needsToken) return { text: hint, tone: 'muted' };
    return { text: formatActionMessage({ code: 'check_token' }), tone: 'error', icon: 'key' };
  }

  if (device && !hasMapping(mappings, device.id)) {
    return { title: device.name, status: getStatusLine(t('live.noActionsHint')) };
  }
  if (device) {
    const hint = t(sensorAvailability === 'none' ? 'live.tapOnly' : 'live.engagedHint');
    return { title: device.name, status: getStatusLine(hint) };
  }
  if (devices.length === 0) {
    return { title: t('live.emptyRoom'), status: getStatusLine(t('live.emptyRoomHint')) };
  }
  if (hasCompass && !devices.some(hasDirection)) {
    return { title: t('live.noDirections'), status: getStatusLine(t('live.noDirectionsHint')) };
  }
  const hint = t(hasCompass ? 'live.pointHint' : 'live.chooseHint');
  return { title: t('live.noDevice'), status: getStatusLine(hint) };
}
