import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/EditorScreen';
import { SectionHeader } from '../../components/SectionHeader';
import type { Device } from '../../core/model/device';
import { MOVEMENT_KINDS, type Trigger } from '../../core/model/trigger';
import { useActionText } from '../../i18n/useActionText';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { ActionSheet } from './ActionSheet';
import { EntityNotice } from './EntityNotice';
import { TriggerCard } from './TriggerCard';
import { useDeviceEntity } from './useDeviceEntity';

const TRIGGER_GROUPS = [
  { titleKey: 'mappings.touchAndSnaps', triggers: ['tap', 'snap', 'double_snap'] },
  { titleKey: 'mappings.wristMovements', triggers: MOVEMENT_KINDS },
] as const;

export function ActionMappingScreen({ deviceId }: { deviceId: string }): ReactElement {
  const device = useHomeStore((state) => state.home.devices.find(({ id }) => id === deviceId));
  return device ? <DeviceMappings device={device} /> : <NotFoundScreen subject="device" />;
}

function DeviceMappings({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { formatEntitySummary } = useActionText();
  const { summary, problem, catalogActions } = useDeviceEntity(device);
  const [editedTrigger, setEditedTrigger] = useState<Trigger | null>(null);

  return (
    <EditorScreen
      title={t('mappings.title')}
      subtitle={summary ? `${device.name} · ${formatEntitySummary(summary)}` : device.name}
    >
      {problem && <EntityNotice deviceId={device.id} problem={problem} />}
      {TRIGGER_GROUPS.map(({ titleKey, triggers }) => (
        <Fragment key={titleKey}>
          <SectionHeader title={t(titleKey)} />
          {triggers.map((trigger) => (
            <TriggerCard
              key={trigger}
              device={device}
              trigger={trigger}
              onPress={() => setEditedTrigger(trigger)}
            />
          ))}
        </Fragment>
      ))}
      {editedTrigger && (
        <ActionSheet
          device={device}
          trigger={editedTrigger}
          catalogActions={catalogActions}
          onClose={() => setEditedTrigger(null)}
        />
      )}
    </EditorScreen>
  );
}
