import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useHaptics } from '../../components/useHaptics';
import { isHoldRequired } from '../../core/actions/holdPolicy';
import type { ServiceAction } from '../../core/model/actionMapping';
import { isSuccessfulOutcome, type ActionOutcome } from '../../core/model/actionOutcome';
import type { Device } from '../../core/model/device';
import type { Trigger } from '../../core/model/trigger';
import { useActionText } from '../../i18n/useActionText';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

interface ActionTest {
  /** Sends the action. Asks first when the watch would require the hold for it. */
  startTest: () => void;
  isTesting: boolean;
  /** Null until a test ends, and after the action changes. */
  outcome: ActionOutcome | null;
  /** The caller must render it. */
  confirmDialog: ReactElement | null;
}

export function useActionTest(
  device: Device,
  trigger: Trigger,
  action: ServiceAction | null,
): ActionTest {
  const { t } = useTranslation();
  const { formatMapping } = useActionText();
  const { testAction } = usePhoneRuntime();
  const playHaptic = useHaptics();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'testing'>('idle');
  const [lastTest, setLastTest] = useState<{ actionKey: string; outcome: ActionOutcome } | null>(
    null,
  );
  const actionKey = JSON.stringify([device.entityId, action?.service, action?.data]);

  async function sendAction({ service, data }: ServiceAction): Promise<void> {
    setPhase('testing');
    setLastTest(null);
    const outcome = await testAction({ device, trigger, service, data });
    playHaptic(isSuccessfulOutcome(outcome) ? 'success' : 'failure');
    setLastTest({ actionKey, outcome });
    setPhase('idle');
  }

  function startTest(): void {
    if (!action) return;
    if (isHoldRequired(device, action)) setPhase('confirming');
    else void sendAction(action);
  }

  return {
    startTest,
    isTesting: phase === 'testing',
    outcome: lastTest?.actionKey === actionKey ? lastTest.outcome : null,
    confirmDialog: action && (
      <ConfirmDialog
        isOpen={phase === 'confirming'}
        title={t('mappings.testConfirmation.title')}
        message={t('mappings.testConfirmation.message', {
          action: formatMapping({ ...action, trigger }),
          deviceName: device.name,
        })}
        confirmLabel={t('mappings.testConfirmation.confirm')}
        onConfirm={() => void sendAction(action)}
        onCancel={() => setPhase('idle')}
      />
    ),
  };
}
