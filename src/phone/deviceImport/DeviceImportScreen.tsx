import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { navigateBack } from '../../components/navigateBack';
import { getImportedEntityIds } from '../../core/hub/importEntities';
import { resetToRooms } from '../common/resetToRooms';
import { useIsDemo } from '../common/useIsDemo';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { EntityBrowser } from '../entities/EntityBrowser';
import { useHubEntities } from '../entities/useHubEntities';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { AreaChips } from './AreaChips';
import { listAreaGroups } from './areaGroups';
import { ImportFooter } from './ImportFooter';
import { ImportRow } from './ImportRow';

interface DeviceImportScreenProps {
  /** The room that receives the devices. An unknown ID is ignored. */
  roomId?: string;
  /** True when the screen follows Hub Connection as the second set-up step. */
  isSetupStep: boolean;
}

export function DeviceImportScreen({ roomId, isSetupStep }: DeviceImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const isDemo = useIsDemo();
  const hubEntities = useHubEntities();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(selectedIds.size > 0);

  const { index, errorCode, reloadEntities } = hubEntities;
  const room = home.rooms.find(({ id }) => id === roomId);
  const importedIds = getImportedEntityIds(home);
  const hasList = index.length > 0 && !errorCode;
  // A restored or reconnected home can finish the set-up without another device.
  const canSkipImport = isSetupStep && home.devices.length > 0 && selectedIds.size === 0;
  const stepProgress = t('common.stepProgress', { stepNumber: 2, stepCount: 2 });
  const description = room
    ? t('deviceImport.roomSubtitle', { roomName: room.name })
    : t('deviceImport.subtitle');

  function changeSelection(entityIds: string[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const entityId of entityIds) {
        if (isSelected) nextIds.add(entityId);
        else nextIds.delete(entityId);
      }
      return nextIds;
    });
  }

  return (
    <EditorScreen
      title={t('deviceImport.title')}
      subtitle={isSetupStep ? `${stepProgress} · ${description}` : description}
      isScrollable={false}
      actions={
        isDemo ? (
          <Badge label={t('common.demo')} tone="primary" className="mr-1" />
        ) : (
          <IconButton icon="refresh" label={t('deviceImport.refresh')} onPress={reloadEntities} />
        )
      }
      footer={
        canSkipImport ? (
          <Button size="large" label={t('common.done')} onPress={resetToRooms} />
        ) : (
          hasList && (
            <ImportFooter
              selectedItems={index.filter(({ entity }) => selectedIds.has(entity.entityId))}
              roomId={room?.id ?? null}
              onImported={() => leaveScreen(room ? navigateBack : resetToRooms)}
            />
          )
        )
      }
    >
      <EntityBrowser
        {...hubEntities}
        backgroundToken="background"
        toolbar={
          <AreaChips
            groups={listAreaGroups(index, importedIds)}
            selectedIds={selectedIds}
            onChange={changeSelection}
          />
        }
        renderEntity={(item) => (
          <ImportRow
            item={item}
            isImported={importedIds.has(item.entity.entityId)}
            isSelected={selectedIds.has(item.entity.entityId)}
            onChange={changeSelection}
          />
        )}
        onDemoEntityAdded={(entity) => changeSelection([entity.entityId], true)}
      />
      {discardDialog}
    </EditorScreen>
  );
}
