import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '../../components/OptionRow';
import { getTriggerActionId } from '../../core/actions/actionCatalog';
import type { CatalogAction } from '../../core/actions/catalog/catalogAction';
import type { CatalogActionId } from '../../core/actions/catalog/catalogActionId';
import type { Trigger } from '../../core/model/trigger';
import { ACTION_ICONS } from './actionIcons';

interface ActionListProps {
  actions: CatalogAction[];
  trigger: Trigger;
  selectedId: CatalogActionId | 'custom' | null;
  /** action is null for a custom service. */
  onSelect: (action: CatalogAction | null) => void;
}

export function ActionList({
  actions,
  trigger,
  selectedId,
  onSelect,
}: ActionListProps): ReactElement {
  const { t } = useTranslation();
  // For a rotation, the two directions of a step share an ID; the first represents both.
  const options = actions
    .map((action) => ({ action, id: getTriggerActionId(action, trigger) }))
    .filter((option, index, allOptions) => allOptions[index - 1]?.id !== option.id);

  return (
    <View role="radiogroup" aria-label={t('mappings.sheet.chooseAction')}>
      {options.map(({ action, id }) => (
        <OptionRow
          key={id}
          icon={ACTION_ICONS[id]}
          label={t(`actions.names.${id}`)}
          isSelected={id === selectedId}
          onPress={() => onSelect(action)}
        />
      ))}
      <OptionRow
        icon={ACTION_ICONS.custom}
        label={t('actions.names.custom')}
        caption={t('mappings.sheet.customCaption')}
        isSelected={selectedId === 'custom'}
        onPress={() => onSelect(null)}
      />
    </View>
  );
}
