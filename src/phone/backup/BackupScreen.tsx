import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { EmptyState } from '../../components/EmptyState';
import { InfoCard } from '../../components/InfoCard';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { countRecords } from '../../core/model/homeQueries';
import { RecordCountGrid } from '../common/RecordCountGrid';
import { resetToRooms } from '../common/resetToRooms';
import { useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { RestoreFailureNotice } from './RestoreFailureNotice';
import { RestoreSheet } from './RestoreSheet';
import { shareBackup } from './shareBackup';
import { useRestore } from './useRestore';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = usePhoneRuntime();
  const home = useHomeStore((state) => state.home);
  const { state: restoreState, pickBackup, applyBackup, cancelRestore } = useRestore();
  const [shareStatus, setShareStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const hasRecords = Object.values(home).some((records) => records.length > 0);

  async function saveBackup(): Promise<void> {
    setShareStatus('sharing');
    const result = await shareBackup(runtime);
    setShareStatus(result.ok ? 'idle' : 'failed');
  }

  if (restoreState.phase === 'restored') {
    return (
      <EditorScreen
        title={t('backup.title')}
        footer={
          <Button label={t('backup.restore.goToRooms')} size="large" onPress={resetToRooms} />
        }
      >
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('backup.restore.doneTitle')}
          message={t('backup.restore.doneMessage')}
        />
        <RecordCountGrid counts={countRecords(home)} />
      </EditorScreen>
    );
  }

  return (
    <EditorScreen
      title={t('backup.title')}
      footer={
        restoreState.phase === 'failed' && (
          <RestoreFailureNotice failure={restoreState.failure} onChooseFile={pickBackup} />
        )
      }
    >
      {hasRecords ? (
        <>
          <InfoCard
            icon="share-outline"
            title={t('backup.save.heading')}
            description={t('backup.save.description')}
          >
            {shareStatus === 'failed' && <Notice tone="error" message={t('backup.save.failed')} />}
            <Button
              label={t('backup.save.action')}
              isLoading={shareStatus === 'sharing'}
              onPress={saveBackup}
            />
          </InfoCard>
          <InfoCard
            icon="folder-open-outline"
            title={t('backup.restore.heading')}
            description={t('backup.restore.description')}
          >
            <Button
              label={t('backup.restore.chooseFile')}
              variant="tonal"
              isLoading={restoreState.phase === 'reading'}
              onPress={pickBackup}
            />
          </InfoCard>
          <SectionHeader title={t('backup.onThisPhone')} />
          <RecordCountGrid counts={countRecords(home)} />
        </>
      ) : (
        <EmptyState
          icon="archive-outline"
          title={t('backup.restore.heading')}
          message={t('backup.restore.description')}
          action={{
            label: t('backup.restore.chooseFile'),
            isLoading: restoreState.phase === 'reading',
            onPress: pickBackup,
          }}
        />
      )}
      {restoreState.phase === 'preview' && (
        <RestoreSheet
          backup={restoreState.backup}
          hasExistingRecords={hasRecords}
          onRestore={() => applyBackup(restoreState.backup)}
          onClose={cancelRestore}
        />
      )}
    </EditorScreen>
  );
}
