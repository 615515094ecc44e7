import {View} from 'react-native';
import {CheckboxRow} from './CheckboxRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface RadioGroupProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function RadioGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="gap-2.5">
      {options.map(option => (
        <CheckboxRow
          key={option.label}
          role="radio"
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
