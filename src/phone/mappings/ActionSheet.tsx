import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { getTriggerActionId } from '../../core/actions/actionCatalog';
import type { CatalogAction } from '../../core/actions/catalog/catalogAction';
import { deleteMapping, setMapping } from '../../core/home/mappingEdits';
import type { ServiceAction } from '../../core/model/actionMapping';
import type { Device } from '../../core/model/device';
import type { Home } from '../../core/model/home';
import { findMapping } from '../../core/model/homeQueries';
import type { Trigger } from '../../core/model/trigger';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import type { SaveErrorCode } from '../runtime/saveResult';
import { ActionControls } from './ActionControls';
import { ActionList } from './ActionList';
import { ActionSheetFooter } from './ActionSheetFooter';
import { SelectedActionRow } from './SelectedActionRow';
import { useActionForm } from './useActionForm';

interface ActionSheetProps {
  device: Device;
  trigger: Trigger;
  catalogActions: CatalogAction[];
  onClose: () => void;
}

/** Edits the mapping of one trigger. It is open while mounted. */
export function ActionSheet({
  device,
  trigger,
  catalogActions,
  onClose,
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services } = usePhoneRuntime();
  const updateHome = useHomeStore((state) => state.updateHome);
  const mapping = useHomeStore((state) => findMapping(state.home, device.id, trigger));
  const form = useActionForm(catalogActions, mapping);
  const [isListVisible, setIsListVisible] = useState(!mapping);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const [saveErrorCode, setSaveErrorCode] = useState<SaveErrorCode | null>(null);
  const customId = form.draft.serviceText === '' ? null : 'custom';

  function selectAction(action: CatalogAction | null): void {
    form.selectAction(action);
    setIsListVisible(false);
  }

  function saveHome(update: (home: Home) => Home): void {
    const result = updateHome(update);
    if (result.ok) onClose();
    else setSaveErrorCode(result.errorCode);
  }

  function saveAction(action: ServiceAction): void {
    saveHome((home) => setMapping(home, { ...action, deviceId: device.id, trigger }, services));
  }

  return (
    <Sheet
      isOpen
      title={t(`common.triggers.${trigger}`)}
      subtitle={isListVisible ? t('mappings.sheet.chooseAction') : device.name}
      onClose={form.isDirty ? () => setIsDiscardDialogOpen(true) : onClose}
      footer={
        !isListVisible && (
          <ActionSheetFooter
            device={device}
            trigger={trigger}
            form={form}
            saveErrorCode={saveErrorCode}
            onSave={saveAction}
          />
        )
      }
    >
      {isListVisible ? (
        <ActionList
          actions={catalogActions}
          trigger={trigger}
          selectedId={
            form.catalogAction ? getTriggerActionId(form.catalogAction, trigger) : customId
          }
          onSelect={selectAction}
        />
      ) : (
        <>
          <SelectedActionRow
            device={device}
            trigger={trigger}
            form={form}
            onPress={() => setIsListVisible(true)}
          />
          <ActionControls form={form} />
          {mapping && (
            <Button
              label={t('mappings.sheet.remove')}
              icon="trash-outline"
              variant="destructive"
              size="small"
              onPress={() => saveHome((home) => deleteMapping(home, device.id, trigger))}
              className="self-start"
            />
          )}
        </>
      )}
      <DiscardChangesDialog
        isOpen={isDiscardDialogOpen}
        onConfirm={onClose}
        onCancel={() => setIsDiscardDialogOpen(false)}
      />
    </Sheet>
  );
}
