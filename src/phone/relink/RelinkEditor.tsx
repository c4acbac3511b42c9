import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useHaptics } from '../../components/useHaptics';
import { findRequiredEntityDomain, relinkDevices } from '../../core/hub/entityLinks';
import type { RelinkProposal } from '../../core/hub/relinkProposals';
import type { Device } from '../../core/model/device';
import { resetToRooms } from '../common/resetToRooms';
import { useIsDemo } from '../common/useIsDemo';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { EntityPickerSheet } from '../entities/EntityPickerSheet';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { RelinkList } from './RelinkList';

export function RelinkEditor({ proposals }: { proposals: RelinkProposal[] }): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const runWrite = useRetryableWrite();
  const { home, updateHome } = useHomeStore((state) => state);
  const isDemo = useIsDemo();
  const [pickerDevice, setPickerDevice] = useState<Device | null>(null);
  const [relinkedCount, setRelinkedCount] = useState(0);
  const matches = proposals.filter(({ entity }) => entity !== null);

  function applyLinks(links: RelinkProposal[]): void {
    void runWrite(() => {
      const result = updateHome((currentHome) => relinkDevices(currentHome, links, { isDemo }));
      if (result.ok) {
        playHaptic('success');
        setRelinkedCount(relinkedCount + links.length);
      }
      return result;
    });
  }

  const footer = (
    <>
      {relinkedCount > 0 && (
        <Notice tone="success" message={t('hub.relink.applied', { count: relinkedCount })} />
      )}
      {matches.length > 0 ? (
        <Button
          size="large"
          label={t('hub.relink.apply', { count: matches.length })}
          onPress={() => applyLinks(matches)}
        />
      ) : (
        <Button size="large" variant="secondary" label={t('common.done')} onPress={resetToRooms} />
      )}
    </>
  );

  return (
    <EditorScreen
      title={t('hub.relink.title')}
      subtitle={t('hub.relink.pending', { count: proposals.length })}
      isScrollable={false}
      actions={
        <IconButton
          icon="download-outline"
          label={t('deviceImport.title')}
          onPress={() => router.navigate('/import')}
        />
      }
      footer={footer}
    >
      <RelinkList proposals={proposals} onDevicePress={setPickerDevice} />
      {pickerDevice && (
        <EntityPickerSheet
          isOpen
          selectedEntityId={null}
          entityDomain={findRequiredEntityDomain(home, pickerDevice)}
          onSelect={(entity) => applyLinks([{ device: pickerDevice, entity }])}
          onClose={() => setPickerDevice(null)}
        />
      )}
    </EditorScreen>
  );
}
