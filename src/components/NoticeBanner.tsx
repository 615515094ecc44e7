import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../themes/colors';
import {useTheme} from '../themes/useTheme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

const tones = {
  information: {
    className: 'border border-border bg-primary-soft',
    icon: Info,
    iconColor: 'primary',
  },
  warning: {
    className: 'bg-warning-soft',
    icon: TriangleAlert,
    iconColor: 'warning',
  },
  danger: {
    className: 'bg-danger-soft',
    icon: TriangleAlert,
    iconColor: 'danger',
  },
  offline: {className: 'bg-inverse', icon: WifiOff, iconColor: 'onInverse'},
} satisfies Record<
  string,
  {className: string; icon: IconComponent; iconColor: ColorName}
>;

interface NoticeBannerProps {
  tone?: keyof typeof tones;
  icon?: IconComponent;
  /** A heading on its own line. */
  title?: string;
  /** Bold words at the start of the message. */
  lead?: string;
  message: string;
}

/** `children`, such as a button, appear below the message. */
export function NoticeBanner({
  tone = 'information',
  icon,
  title,
  lead,
  message,
  children,
}: PropsWithChildren<NoticeBannerProps>) {
  const {isLargestText} = useTheme();
  const {className, icon: defaultIcon, iconColor} = tones[tone];
  const color = tone === 'offline' ? 'onInverse' : 'textPrimary';
  return (
    <View
      className={`gap-3 rounded-field px-4 py-3 ${isLargestText ? '' : 'flex-row'} ${className}`}>
      <Icon
        icon={icon ?? defaultIcon}
        color={iconColor}
        alignWith={isLargestText ? undefined : 'bodyStrong'}
      />
      <View className="shrink grow gap-1">
        {title && (
          <Text variant="button" color={color}>
            {title}
          </Text>
        )}
        <Text variant="bodyStrong" weight="regular" color={color}>
          {lead && <Text variant="button" color={color}>{`${lead} `}</Text>}
          {message}
        </Text>
        {children && <View className="items-start gap-2 pt-1">{children}</View>}
      </View>
    </View>
  );
}
