import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { addPosition } from '../../core/home/positionEdits';
import { MAX_POSITIONS_PER_ROOM } from '../../core/model/limits';
import type { Position } from '../../core/model/room';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { NameDialog } from './NameDialog';
import { PositionRow } from './PositionRow';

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
