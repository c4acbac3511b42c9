import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ParameterControl } from './ParameterControl';
import { ServiceFields } from './ServiceFields';
import type { ActionForm } from './useActionForm';

/** The typed controls of a catalog action, or its service and JSON data as text. */
export function ActionControls({ form }: { form: ActionForm }): ReactElement {
  const { t } = useTranslation();
  const { action, catalogAction, isTextMode } = form;
  const parameters = catalogAction?.parameters ?? [];

  return (
    <>
      {action && !isTextMode && parameters.length > 0 && (
        <Card className="gap-4">
          {parameters.map((parameter) => (
            <ParameterControl
              key={parameter.dataKey}
              parameter={parameter}
              data={action.data}
              areErrorsVisible={form.areErrorsVisible}
              onChange={form.setData}
            />
          ))}
        </Card>
      )}
      <Pressable
        role="button"
        aria-expanded={isTextMode}
        disabled={!catalogAction}
        onPress={form.toggleTextMode}
        className="min-h-12 flex-row items-center gap-2 active:opacity-pressed"
      >
        <Text variant="label" font="medium" tone="muted" className="flex-1">
          {t('mappings.sheet.serviceAndData')}
        </Text>
        {catalogAction && <Icon name={isTextMode ? 'chevron-up' : 'chevron-down'} size={18} />}
      </Pressable>
      {isTextMode && <ServiceFields form={form} />}
    </>
  );
}
