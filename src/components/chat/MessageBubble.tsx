import {View} from 'react-native';
import {useTheme} from '../../themes/useTheme';
import {Icon, type IconComponent} from '../Icon';
import {Text} from '../Text';

const variants = {
  received: 'rounded-bl-md border border-border bg-surface',
  sent: 'rounded-br-md bg-primary',
  pending: 'rounded-br-md border-2 border-dashed border-primary bg-surface',
  failed: 'rounded-br-md border-2 border-danger bg-surface',
};

interface MessageBubbleProps {
  variant: keyof typeof variants;
  text: string;
  /** The sender, time and status. */
  caption: string;
  captionIcon?: IconComponent;
}

export function MessageBubble({
  variant,
  text,
  caption,
  captionIcon,
}: MessageBubbleProps) {
  const {isLargeText} = useTheme();
  return (
    <View
      accessible
      className={`gap-1 ${variant === 'received' ? 'items-start' : 'items-end'}`}>
      <View
        className={`rounded-card px-4 py-2.5 ${isLargeText ? 'max-w-full' : 'max-w-[85%]'} ${variants[variant]}`}>
        <Text
          selectable
          variant="bodyStrong"
          weight="regular"
          color={variant === 'sent' ? 'onPrimary' : 'textPrimary'}>
          {text}
        </Text>
      </View>
      <View className="max-w-full flex-row items-center gap-1 px-1.5">
        {captionIcon && <Icon icon={captionIcon} size={16} />}
        <Text variant="caption" className="shrink">
          {caption}
        </Text>
      </View>
    </View>
  );
}
