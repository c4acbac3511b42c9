import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { useHaptics } from '../../components/useHaptics';
import type { HubEntity } from '../../core/hub/hubEntity';
import { getEntityDomain } from '../../core/model/device';
import { EntityBrowser } from './EntityBrowser';
import { EntityRowContent } from './EntityRowContent';
import { useHubEntities } from './useHubEntities';

interface EntityPickerSheetProps {
  isOpen: boolean;
  selectedEntityId: string | null;
  /** Limits the list to one entity domain, such as `cover`. */
  entityDomain?: string | null;
  /** Called after onClose. */
  onSelect: (entity: HubEntity) => void;
  onClose: () => void;
}

export function EntityPickerSheet(props: EntityPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      isFullHeight
      title={t('hub.picker.title')}
      subtitle={props.entityDomain ? t('hub.picker.sameDomain') : undefined}
      onClose={props.onClose}
    >
      <EntityPicker {...props} />
    </Sheet>
  );
}

/** A separate component, so that the hub is read only when the sheet opens. */
function EntityPicker({
  selectedEntityId,
  entityDomain,
  onSelect,
  onClose,
}: EntityPickerSheetProps): ReactElement {
  const playHaptic = useHaptics();
  const hubEntities = useHubEntities();

  function isSelectable(entity: HubEntity): boolean {
    return !entityDomain || getEntityDomain(entity.entityId) === entityDomain;
  }

  function selectEntity(entity: HubEntity): void {
    if (!isSelectable(entity)) return;
    playHaptic('selection');
    onClose();
    onSelect(entity);
  }

  return (
    <EntityBrowser
      {...hubEntities}
      index={hubEntities.index.filter(({ entity }) => isSelectable(entity))}
      backgroundToken="surfaceModal"
      onDemoEntityAdded={selectEntity}
      onNavigate={onClose}
      renderEntity={({ entity, area }) => (
        <Pressable
          role="radio"
          aria-label={entity.name}
          aria-checked={entity.entityId === selectedEntityId}
          accessibilityHint={area?.name}
          onPress={() => selectEntity(entity)}
          className="mx-4 flex-row items-center gap-3 border-b border-outline py-2 active:opacity-pressed"
        >
          <EntityRowContent entity={entity} areaName={area?.name} />
          {entity.entityId === selectedEntityId && <Icon name="checkmark" tone="primary" />}
        </Pressable>
      )}
    />
  );
}
