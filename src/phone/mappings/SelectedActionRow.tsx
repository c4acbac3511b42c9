import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '../../components/NavigationRow';
import { Text } from '../../components/Text';
import { getTriggerActionId } from '../../core/actions/actionCatalog';
import { isHoldRequired } from '../../core/actions/holdPolicy';
import type { Device } from '../../core/model/device';
import type { Trigger } from '../../core/model/trigger';
import { useActionText } from '../../i18n/useActionText';
import { ACTION_ICONS } from './actionIcons';
import type { ActionForm } from './useActionForm';

interface SelectedActionRowProps {
  device: Device;
  trigger: Trigger;
  form: ActionForm;
  onPress: () => void;
}

export function SelectedActionRow({
  device,
  trigger,
  form,
  onPress,
}: SelectedActionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMapping } = useActionText();
  const { action, catalogAction } = form;
  const actionId = catalogAction ? getTriggerActionId(catalogAction, trigger) : 'custom';

  function getHint(): string | undefined {
    if (action && isHoldRequired(device, action)) return t('mappings.sheet.holdHint');
    const isRotationStep = catalogAction !== null && actionId !== catalogAction.id;
    return isRotationStep ? t('mappings.sheet.rotationHint') : undefined;
  }

  return (
    <NavigationRow
      icon={ACTION_ICONS[actionId]}
      title={action ? formatMapping({ ...action, trigger }) : t('actions.names.custom')}
      caption={getHint()}
      hasChevron={false}
      trailing={
        <Text variant="label" font="semibold" tone="primary">
          {t('mappings.sheet.change')}
        </Text>
      }
      onPress={onPress}
    />
  );
}
