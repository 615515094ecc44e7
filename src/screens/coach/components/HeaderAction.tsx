import {Button} from '../../../components/Button';
import type {IconComponent} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useTheme} from '../../../themes/useTheme';

interface HeaderActionProps {
  label: string;
  /** Replaces the label at large text, to leave room for the member's name. */
  icon: IconComponent;
  onPress(): void;
}

export function HeaderAction({label, icon, onPress}: HeaderActionProps) {
  return useTheme().isLargeText ? (
    <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} />
  ) : (
    <Button isSmall variant="outline" label={label} onPress={onPress} />
  );
}
