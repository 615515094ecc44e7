import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Keyboard, Pressable, View} from 'react-native';
import {FieldError} from '../../../components/FieldError';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Text} from '../../../components/Text';

interface PickerFieldProps {
  label: string;
  valueText: string;
  isPlaceholder?: boolean;
  icon?: IconComponent;
  error?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  label,
  valueText,
  isPlaceholder = false,
  icon = ChevronDown,
  error,
  onPress,
}: PickerFieldProps) {
  const borderClassName = error
    ? 'border-[2.5px] border-danger pl-[14.5px] pr-[11px]'
    : 'border-[1.5px] border-border-strong pl-[15.5px] pr-3';
  return (
    <View className="gap-1.5">
      <Text variant="bodyStrong">{label}</Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-14 flex-row items-center gap-1 rounded-field bg-surface py-2 active:bg-surface-muted ${borderClassName}`}>
        <Text
          color={isPlaceholder ? 'textSecondary' : 'textPrimary'}
          className="flex-1">
          {valueText}
        </Text>
        <Icon icon={icon} size={22} />
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
