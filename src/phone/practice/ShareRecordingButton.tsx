import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { PracticeCapture } from '../capture/usePracticeCapture';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

const RECORDING_FILE = { fileName: 'tino-practice.csv', mimeType: 'text/csv' };

export function ShareRecordingButton({
  fetchRecording,
}: Pick<PracticeCapture, 'fetchRecording'>): ReactElement {
  const { t } = useTranslation();
  const { files } = usePhoneRuntime().services;
  const [state, setState] = useState<'idle' | 'sharing' | 'unreachable' | 'share_failed'>('idle');

  async function shareRecording(): Promise<void> {
    setState('sharing');
    const recording = await fetchRecording();
    if (!recording.ok) return setState(recording.errorCode);
    const result = await files.shareTextFile({ ...RECORDING_FILE, text: recording.csv });
    setState(result.ok ? 'idle' : result.errorCode);
  }

  return (
    <>
      {state !== 'idle' && state !== 'sharing' && (
        <Notice tone="error" message={t(`practice.share.${state}`)} />
      )}
      <Button
        label={t('practice.share.button')}
        icon="share-outline"
        variant="secondary"
        size="large"
        isLoading={state === 'sharing'}
        onPress={shareRecording}
      />
    </>
  );
}
