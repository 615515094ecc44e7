import {Pressable} from 'react-native';
import {Text} from '../../../components/Text';

interface TextLinkProps {
  label: string;
  role?: 'link' | 'button';
  isDisabled?: boolean;
  onPress(): void;
}

export function TextLink({
  label,
  role = 'link',
  isDisabled = false,
  onPress,
}: TextLinkProps) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full justify-center rounded-thumbnail px-2 active:bg-primary-soft">
      <Text
        variant="label"
        weight="medium"
        color={isDisabled ? 'textSecondary' : 'primary'}
        className="text-center underline">
        {label}
      </Text>
    </Pressable>
  );
}
