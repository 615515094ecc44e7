import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {Pressable} from 'react-native';
import {Icon} from './Icon';
import {OptionSheet} from './OptionSheet';
import type {Option} from './RadioGroup';
import {Text} from './Text';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the null value, which turns the filter off. */
  unsetLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value>({
  title,
  unsetLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const label = selectedOption?.label ?? unsetLabel;
  const color = selectedOption ? 'onPrimary' : 'textPrimary';
  const stateClassName = selectedOption
    ? 'border-primary bg-primary active:bg-primary-pressed'
    : 'border-border-strong bg-surface active:bg-primary-soft';
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${label}`}
        onPress={() => setIsSheetVisible(true)}
        className={`min-h-12 flex-row items-center gap-1 rounded-hero border-[1.5px] py-2 pl-4 pr-3 ${stateClassName}`}>
        <Text variant="label" weight="medium" color={color} className="flex-1">
          {label}
        </Text>
        <Icon icon={ChevronDown} color={color} size={20} />
      </Pressable>
      <OptionSheet<Value | null>
        isVisible={isSheetVisible}
        title={title}
        options={[{value: null, label: unsetLabel}, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
