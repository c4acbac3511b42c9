import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TickSlider } from '../../components/TickSlider';
import { getDisplayValue, type ActionParameter } from '../../core/actions/catalog/actionParameter';
import type { MappingData } from '../../core/model/actionMapping';
import { useActionText } from '../../i18n/useActionText';
import { setDisplayValue } from './actionDraft';

const MAX_OPTION_LENGTH = 255;

interface ParameterControlProps {
  parameter: ActionParameter;
  data: MappingData;
  areErrorsVisible: boolean;
  onChange: (data: MappingData) => void;
}

export function ParameterControl({
  parameter,
  data,
  areErrorsVisible,
  onChange,
}: ParameterControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatState } = useActionText();
  const label = t(`mappings.parameters.${parameter.name}`);

  if (parameter.kind === 'number') {
    return (
      <TickSlider
        label={label}
        value={getDisplayValue(parameter, data)}
        min={parameter.min}
        max={parameter.max}
        step={parameter.increment}
        formatValue={(value) => formatQuantity(value, parameter.unit)}
        onChange={(value) => onChange(setDisplayValue(data, parameter, value))}
      />
    );
  }

  const selectedOption = String(data[parameter.dataKey]);
  const selectOption = (option: string): void => onChange({ ...data, [parameter.dataKey]: option });

  if (parameter.options.length === 0) {
    const hasError = areErrorsVisible && selectedOption.trim() === '';
    return (
      <TextField
        label={label}
        value={selectedOption}
        onChangeText={selectOption}
        errorMessage={hasError ? t('mappings.errors.option_empty') : null}
        maxLength={MAX_OPTION_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }

  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        className="-mb-1.5 flex-row flex-wrap gap-x-2 pt-1"
      >
        {parameter.options.map((option) => (
          <Chip
            key={option}
            label={parameter.name === 'hvacMode' ? formatState(option) : option}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </View>
  );
}
