import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CARD_CLASS_NAME } from '../../components/Card';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/useHaptics';
import type { IndexedEntity } from '../../core/hub/entityIndex';
import { importEntities } from '../../core/hub/importEntities';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import { useIsDemo } from '../common/useIsDemo';
import { useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import type { SaveErrorCode } from '../runtime/saveResult';

interface ImportFooterProps {
  selectedItems: IndexedEntity[];
  /** Puts every device in this room, which replaces the offer to create rooms from areas. */
  roomId: string | null;
  onImported: () => void;
}

export function ImportFooter({
  selectedItems,
  roomId,
  onImported,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { services } = usePhoneRuntime();
  const playHaptic = useHaptics();
  const updateHome = useHomeStore((state) => state.updateHome);
  const isDemo = useIsDemo();
  const [shouldCreateRooms, setShouldCreateRooms] = useState(roomId === null);
  const [errorCode, setErrorCode] = useState<SaveErrorCode | null>(null);
  const areaNames = [...new Set(selectedItems.flatMap(({ area }) => area?.name ?? []))];
  const count = selectedItems.length;

  function importSelection(): void {
    const items = selectedItems.map(({ entity, area }) => ({
      entity,
      roomName: shouldCreateRooms ? area?.name : undefined,
    }));
    const result = updateHome((home) => importEntities(home, items, { roomId, isDemo }, services));
    playHaptic(result.ok ? 'success' : 'failure');
    if (result.ok) onImported();
    else setErrorCode(result.errorCode);
  }

  return (
    <>
      {errorCode && <SaveErrorNotice errorCode={errorCode} />}
      {roomId === null && areaNames.length > 0 && (
        <Switch
          label={t('deviceImport.createRooms')}
          isOn={shouldCreateRooms}
          onChange={setShouldCreateRooms}
          className={`${CARD_CLASS_NAME} px-3.5 py-2`}
        >
          <View className="flex-1">
            <Text font="medium">{t('deviceImport.createRooms')}</Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {areaNames.join(', ')}
            </Text>
          </View>
        </Switch>
      )}
      <Button
        size="large"
        label={count > 0 ? t('deviceImport.import', { count }) : t('deviceImport.selectDevices')}
        isDisabled={count === 0}
        onPress={importSelection}
      />
    </>
  );
}
