import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import type { IndexedEntity } from '../../core/hub/entityIndex';
import { EntityRowContent } from '../entities/EntityRowContent';

interface ImportRowProps {
  item: IndexedEntity;
  isImported: boolean;
  isSelected: boolean;
  onChange: (entityIds: string[], isSelected: boolean) => void;
}

export function ImportRow({
  item,
  isImported,
  isSelected,
  onChange,
}: ImportRowProps): ReactElement {
  const { t } = useTranslation();
  const { entity, area } = item;
  return (
    <Checkbox
      label={isImported ? t('deviceImport.addedLabel', { name: entity.name }) : entity.name}
      accessibilityHint={area?.name}
      isChecked={isImported || isSelected}
      isDisabled={isImported}
      onChange={(isChecked) => onChange([entity.entityId], isChecked)}
      className="mx-4 border-b border-outline py-2"
    >
      <EntityRowContent entity={entity} areaName={area?.name} />
      {isImported && <Badge label={t('deviceImport.added')} tone="success" />}
    </Checkbox>
  );
}
