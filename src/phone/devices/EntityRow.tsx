import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceIcon } from '../../components/DeviceIcon';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import type { RowContentProps } from '../../components/RowContent';
import { setDeviceEntity } from '../../core/home/setDeviceEntity';
import type { HubEntity } from '../../core/hub/hubEntity';
import type { Device } from '../../core/model/device';
import { useIsDemo } from '../common/useIsDemo';
import { EntityPickerSheet } from '../entities/EntityPickerSheet';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { useEntityStore, useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

interface EntityRowProps {
  draft: HomeDraft;
  device: Device;
  /** True when the missing entity has blocked Save. */
  isInvalid: boolean;
}

export function EntityRow({ draft, device, isInvalid }: EntityRowProps): ReactElement {
  const { t } = useTranslation();
  const { services } = usePhoneRuntime();
  const { entityId } = device;
  const isDemo = useIsDemo();
  const savedMappings = useHomeStore((state) => state.home.mappings);
  const isMissingFromHub = useEntityStore(
    (state) => state.status === 'ready' && entityId !== null && !state.entitiesById.has(entityId),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasReplacedMappings = savedMappings.some(
    (mapping) => mapping.deviceId === device.id && !draft.home.mappings.includes(mapping),
  );

  function getCaptionProps(): Pick<RowContentProps, 'caption' | 'captionTone' | 'captionFont'> {
    if (isInvalid) return { caption: t('devices.errors.entity'), captionTone: 'error' };
    if (entityId === null) return { caption: t('devices.entity.choose'), captionTone: 'warning' };
    if (isMissingFromHub) {
      return { caption: t('devices.entity.missing', { entityId }), captionTone: 'warning' };
    }
    return { caption: entityId, captionFont: 'mono' };
  }

  function selectEntity(entity: HubEntity): void {
    setIsPickerOpen(false);
    draft.applyEdit((home) => setDeviceEntity(home, device.id, entity, { isDemo }, services));
  }

  return (
    <>
      <NavigationRow
        icon={
          <DeviceIcon
            entityId={entityId}
            domain={device.domain}
            deviceClass={device.deviceClass}
            tone="primary"
          />
        }
        title={t('devices.entity.label')}
        {...getCaptionProps()}
        onPress={() => setIsPickerOpen(true)}
      />
      {hasReplacedMappings && (
        <Notice tone="warning" message={t('devices.entity.actionsReplaced')} />
      )}
      <EntityPickerSheet
        isOpen={isPickerOpen}
        selectedEntityId={entityId}
        onSelect={selectEntity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
