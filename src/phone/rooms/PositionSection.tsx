import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { NavigationRow } from '../../components/NavigationRow';
import { RowContent } from '../../components/RowContent';
import { SectionHeader } from '../../components/SectionHeader';
import { addPosition, deletePosition, renamePosition } from '../../core/home/positionEdits';
import { MAX_POSITIONS_PER_ROOM } from '../../core/model/limits';
import type { Position } from '../../core/model/room';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { NameDialog } from './NameDialog';

interface PositionSectionProps {
  draft: HomeDraft;
  roomId: string;
  /** The room's positions other than the default. */
  positions: Position[];
  onAdded: (positionId: string) => void;
}

/** Adds, renames and deletes positions. Without positions it is one row, "Add position". */
export function PositionSection({
  draft,
  roomId,
  positions,
  onAdded,
}: PositionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { services } = usePhoneRuntime();
  const [isAdding, setIsAdding] = useState(false);

  function submitName(name: string): void {
    const id = services.createId();
    setIsAdding(false);
    draft.applyEdit((home) => addPosition(home, { id, roomId, name }));
    onAdded(id);
  }

  return (
    <>
      {positions.length > 0 && <SectionHeader title={t('rooms.positions.title')} />}
      {positions.map((position) => (
        <PositionRow key={position.id} draft={draft} position={position} />
      ))}
      {positions.length < MAX_POSITIONS_PER_ROOM && (
        <NavigationRow
          icon="add"
          title={t('rooms.positions.add')}
          caption={t('rooms.positions.addCaption')}
          hasChevron={false}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <NameDialog
          placeholder={t('rooms.positions.namePlaceholder')}
          hint={t('rooms.positions.nameHint')}
          title={t('rooms.positions.add')}
          onSubmit={submitName}
          onCancel={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function PositionRow({ draft, position }: { draft: HomeDraft; position: Position }): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const { id, name } = position;

  function submitName(newName: string): void {
    setOpenDialog(null);
    draft.applyEdit((home) => renamePosition(home, id, newName));
  }

  return (
    <Card isPadded={false} className="min-h-16 flex-row items-center gap-3 py-2 pl-3.5 pr-1">
      <RowContent icon="location-outline" title={name} />
      <IconButton
        icon="create-outline"
        label={t('rooms.positions.rename', { name })}
        variant="plain"
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        icon="trash-outline"
        label={t('rooms.positions.delete', { name })}
        variant="plain"
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'rename' && (
        <NameDialog
          placeholder={t('rooms.positions.namePlaceholder')}
          hint={t('rooms.positions.nameHint')}
          title={t('rooms.positions.rename', { name })}
          initialName={name}
          onSubmit={submitName}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t('rooms.delete.title', { name })}
        message={t('rooms.positions.deleteMessage')}
        confirmLabel={t('rooms.positions.confirmDelete')}
        isDestructive
        onConfirm={() => draft.applyEdit((home) => deletePosition(home, id))}
        onCancel={() => setOpenDialog(null)}
      />
    </Card>
  );
}
