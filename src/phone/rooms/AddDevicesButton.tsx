import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { moveDevice } from '../../core/home/deviceEdits';
import { listUnassignedDevices } from '../../core/model/homeQueries';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { UnassignedPickerSheet } from './UnassignedPickerSheet';

type DeviceSource = 'unassigned' | 'import' | 'new';

interface AddDevicesButtonProps {
  draft: HomeDraft;
  roomId: string;
  onOpenScreen: (href: Href) => void;
}

export function AddDevicesButton({
  draft,
  roomId,
  onOpenScreen,
}: AddDevicesButtonProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'sources' | 'unassigned' | null>(null);
  const unassignedDevices = listUnassignedDevices(draft.home);
  const sources: SheetOption<DeviceSource>[] = [
    {
      value: 'unassigned',
      icon: 'cube-outline',
      label: t('rooms.unassigned.title'),
      caption: t('rooms.unassigned.summary', { count: unassignedDevices.length }),
    },
    {
      value: 'import',
      icon: 'download-outline',
      label: t('rooms.importDevices'),
      caption: t('rooms.addDevices.importCaption'),
    },
    {
      value: 'new',
      icon: 'add',
      label: t('devices.newTitle'),
      caption: t('rooms.addDevices.createCaption'),
    },
  ];

  function openSource(source: DeviceSource): void {
    if (source === 'unassigned') setOpenSheet('unassigned');
    else
      onOpenScreen({
        pathname: source === 'import' ? '/import' : '/devices/new',
        params: { roomId },
      });
  }

  function assignDevices(deviceIds: string[]): void {
    setOpenSheet(null);
    draft.applyEdit((home) =>
      deviceIds.reduce((result, id) => moveDevice(result, id, roomId), home),
    );
  }

  return (
    <>
      <Button
        label={t('rooms.addDevices.label')}
        icon="add"
        variant="accent"
        onPress={() => setOpenSheet('sources')}
      />
      <OptionSheet
        isOpen={openSheet === 'sources'}
        title={t('rooms.addDevices.label')}
        options={sources.filter(
          ({ value }) => value !== 'unassigned' || unassignedDevices.length > 0,
        )}
        onSelect={openSource}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'unassigned' && (
        <UnassignedPickerSheet
          devices={unassignedDevices}
          onConfirm={assignDevices}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
