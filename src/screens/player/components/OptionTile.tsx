import {Pressable} from 'react-native';
import {Icon, type IconComponent} from '../../../components/Icon';
import {Text} from '../../../components/Text';

interface OptionTileProps {
  icon: IconComponent;
  label: string;
  isActive?: boolean;
  isDisabled?: boolean;
  /** Puts the icon beside the label, for a full-width tile. */
  isRow: boolean;
  onPress(): void;
}

export function OptionTile({
  icon,
  label,
  isActive = false,
  isDisabled,
  isRow,
  onPress,
}: OptionTileProps) {
  const color = isActive ? 'primary' : 'textPrimary';
  const stateClassName = isActive
    ? 'border-primary bg-primary-soft'
    : 'border-transparent bg-surface-muted';
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-field border-2 px-1 py-2 active:bg-border ${isRow ? 'min-h-14 flex-row gap-3' : 'min-h-[74px] flex-1 gap-1'} ${stateClassName}`}>
      <Icon icon={icon} color={color} />
      <Text
        variant="label"
        weight="medium"
        color={color}
        maxScale={isRow ? undefined : 1.2}
        className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
