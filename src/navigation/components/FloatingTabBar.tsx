import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type DimensionValue,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import type {IconComponent} from '../../components/Icon';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {shadows} from '../../themes/colors';
import {useTheme} from '../../themes/useTheme';
import type {TabParamList} from '../types';
import {TabBarFade} from './TabBarFade';
import {TabBarItem, type TabBarLayout} from './TabBarItem';

type TabName = keyof TabParamList;

const MEMBER_TAB_COUNT = 6;
// The middle column holds the two longest member labels.
const MEMBER_COLUMN_WIDTHS: DimensionValue[] = ['30%', '40.5%', '29.4%'];

// iOS has no trait for the tab or tablist roles. VoiceOver announces a tab bar's children as tabs.
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};

interface FloatingTabBarProps extends BottomTabBarProps {
  icons: Partial<Record<TabName, IconComponent>>;
  /** Floats above the bar, and counts towards its height. */
  accessory?: ReactNode;
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  accessory,
}: FloatingTabBarProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isMemberBar = state.routes.length === MEMBER_TAB_COUNT;
  const rowLayout = isMemberBar ? 'memberRow' : 'staffRow';
  const layout: TabBarLayout = isLargeText ? 'twoRows' : rowLayout;

  if (useIsKeyboardVisible()) {
    return null;
  }

  const tabs = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const isSelected = index === state.index;
    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }
    const tab = (
      <TabBarItem
        key={route.key}
        label={t(`tabs.${name}`)}
        icon={icons[name]!}
        count={Number(descriptors[route.key].options.tabBarBadge ?? 0)}
        isSelected={isSelected}
        layout={layout}
        onPress={selectTab}
      />
    );
    return isLargeText ? (
      <View
        key={route.key}
        className="grow"
        style={{width: isMemberBar ? MEMBER_COLUMN_WIDTHS[index % 3] : '50%'}}>
        {tab}
      </View>
    ) : (
      tab
    );
  });

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 gap-2 px-1.5 pt-2.5"
      // iOS's 34 dp inset is mostly empty, so the bar overlaps it. Android's buttons fill theirs.
      style={{
        paddingBottom:
          Platform.OS === 'ios'
            ? Math.max(insets.bottom - 12, 10)
            : Math.max(insets.bottom, 10),
      }}>
      <TabBarFade />
      {accessory}
      <View
        {...TAB_LIST_ROLE}
        className={`flex-row border border-border bg-surface ${isLargeText ? 'flex-wrap rounded-[30px] p-1.5' : 'rounded-full px-1'}`}
        style={{boxShadow: shadows.floating}}>
        {tabs}
      </View>
    </View>
  );
}
