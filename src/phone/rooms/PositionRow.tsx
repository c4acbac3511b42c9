import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { RowContent } from '../../components/RowContent';
import { deletePosition, renamePosition } from '../../core/home/positionEdits';
import type { Position } from '../../core/model/room';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { NameDialog } from './NameDialog';

export function PositionRow({
  draft,
  position,
}: {
  draft: HomeDraft;
  position: Position;
}): ReactElement {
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
