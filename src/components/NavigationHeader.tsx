import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {ScreenTitle} from './ScreenTitle';

interface NavigationHeaderProps {
  title?: string;
  dismissal?: 'back' | 'close';
  /** Replaces going back. */
  onDismiss?(): void;
  action?: ReactNode;
}

export function NavigationHeader({
  title,
  dismissal = 'back',
  onDismiss,
  action,
}: NavigationHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 pb-2 pt-1">
      <IconButton
        icon={dismissal === 'back' ? ArrowLeft : X}
        accessibilityLabel={t(`actions.${dismissal}`)}
        onPress={onDismiss ?? navigation.goBack}
      />
      <View className="flex-1">
        {title && (
          <ScreenTitle variant="heading" maxScale={1.4}>
            {title}
          </ScreenTitle>
        )}
      </View>
      {action}
    </View>
  );
}
