import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import { isHoldRequired } from '../../core/actions/holdPolicy';
import type { Device } from '../../core/model/device';
import { findMapping, isUntrainedTrigger } from '../../core/model/homeQueries';
import type { Trigger } from '../../core/model/trigger';
import { useActionText } from '../../i18n/useActionText';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { TestResult } from './TestResult';
import { useActionTest } from './useActionTest';

interface TriggerCardProps {
  device: Device;
  trigger: Trigger;
  onPress: () => void;
}

export function TriggerCard({ device, trigger, onPress }: TriggerCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMapping } = useActionText();
  const home = useHomeStore((state) => state.home);
  const mapping = findMapping(home, device.id, trigger) ?? null;
  const { startTest, isTesting, outcome, confirmDialog } = useActionTest(device, trigger, mapping);
  const triggerName = t(`common.triggers.${trigger}`);

  return (
    <Card isPadded={false}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={onPress}
          className="flex-1 flex-row items-center gap-3 p-3.5 active:opacity-pressed"
        >
          <IconTile
            icon={<TriggerIcon trigger={trigger} tone={mapping ? 'primary' : 'subtle'} />}
          />
          <View className="flex-1">
            <View className="flex-row flex-wrap gap-x-2">
              <Text variant="caption" tone="muted">
                {triggerName}
              </Text>
              {mapping && isUntrainedTrigger(home.profiles, trigger) && (
                <Text variant="caption" tone="warning">
                  {t('common.untrained')}
                </Text>
              )}
            </View>
            <Text font="medium" tone={mapping ? 'default' : 'muted'} numberOfLines={2}>
              {mapping ? formatMapping(mapping) : t('mappings.noAction')}
            </Text>
            {mapping && (
              <Text variant="footnote" font="mono" tone="subtle" numberOfLines={1}>
                {mapping.service}
              </Text>
            )}
            {mapping && isHoldRequired(device, mapping) && (
              <Badge
                label={t('mappings.holdToConfirm')}
                icon="shield-checkmark-outline"
                className="mt-1.5 self-start"
              />
            )}
          </View>
          {!mapping && <Icon name="add" size={22} tone="primary" />}
        </Pressable>
        {mapping && (
          <Button
            label={t('common.test')}
            aria-label={t('mappings.testTrigger', { trigger: triggerName })}
            variant="accent"
            size="small"
            isLoading={isTesting}
            isDisabled={device.entityId === null}
            onPress={startTest}
            className="mr-3.5"
          />
        )}
      </View>
      {outcome && <TestResult outcome={outcome} className="border-t border-outline" />}
      {confirmDialog}
    </Card>
  );
}
