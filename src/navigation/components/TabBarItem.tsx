import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {CountBadge} from '../../components/CountBadge';
import {Icon, type IconComponent} from '../../components/Icon';
import {Text} from '../../components/Text';

export type TabBarLayout = 'memberRow' | 'staffRow' | 'twoRows';

interface TabBarItemProps {
  label: string;
  icon: IconComponent;
  count: number;
  isSelected: boolean;
  layout: TabBarLayout;
  onPress(): void;
}

export function TabBarItem({
  label,
  icon,
  count,
  isSelected,
  layout,
  onPress,
}: TabBarItemProps) {
  const {t} = useTranslation();
  const tabProps = {
    role: 'tab',
    'aria-selected': isSelected,
    'aria-label': count ? t('labelWithCount', {label, count}) : label,
    onPress,
  } as const;
  const iconColor = isSelected ? 'onPrimary' : 'textSecondary';

  if (layout === 'twoRows') {
    return (
      <Pressable
        {...tabProps}
        className={`h-12 flex-row items-center justify-center gap-1 rounded-full ${isSelected ? 'bg-primary active:bg-primary-pressed' : 'active:bg-primary-soft'}`}>
        {count ? (
          <CountBadge count={count} />
        ) : (
          <Icon icon={icon} color={iconColor} size={20} />
        )}
        <Text variant="tab" color={iconColor}>
          {label}
        </Text>
      </Pressable>
    );
  }
  return (
    <Pressable
      {...tabProps}
      className={`h-[66px] min-w-12 items-center justify-center gap-1 px-0.5 active:opacity-60 ${layout === 'staffRow' ? 'flex-1' : 'grow'}`}>
      <View
        className={`h-[30px] w-[42px] items-center justify-center rounded-full ${isSelected ? 'bg-primary' : ''}`}>
        <Icon icon={icon} color={iconColor} size={22} />
        <CountBadge
          isSmall
          count={count}
          className="absolute -right-1 -top-1"
        />
      </View>
      <Text
        variant={layout === 'staffRow' ? 'caption' : 'tab'}
        weight="medium"
        maxScale={1}
        color={isSelected ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
    </Pressable>
  );
}
