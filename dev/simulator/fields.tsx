import type { ReactElement } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: FieldProps<Value> & { optionLabels: Record<Value, string> }): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function AngleField({
  label,
  value,
  min,
  max,
  onChange,
}: FieldProps<number> & { min: number; max: number }): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <code className="angle">{value}°</code>
    </label>
  );
}
