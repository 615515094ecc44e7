import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, type ImageStyle, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sceneArtwork} from '../../../assets/artwork';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {useTheme} from '../../../themes/useTheme';

// Absolute, so that the artwork takes the height that the sheet leaves and adds none.
const artworkStyle: ImageStyle = {
  position: 'absolute',
  width: '100%',
  height: '90%',
  maxHeight: 210,
};

/** The artwork on the gradient, above a sheet that holds `children`. Close stays in view. */
export function PaywallLayout({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  // Large text always scrolls, so Close gets a row of its own in place of the artwork.
  const {isLargeText} = useTheme();
  return (
    <Screen background="gradient">
      <View className="flex-1">
        <View
          className={
            isLargeText
              ? 'items-end px-4 pb-2 pt-1'
              : 'absolute right-4 top-1 z-10'
          }>
          <IconButton
            icon={X}
            accessibilityLabel={t('actions.close')}
            onPress={navigation.goBack}
          />
        </View>
        <ScrollView bounces={false} contentContainerStyle={{flexGrow: 1}}>
          {!isLargeText && (
            <View className="min-h-[120px] grow justify-center">
              <Image
                aria-hidden
                source={sceneArtwork.premium}
                resizeMode="contain"
                style={artworkStyle}
              />
            </View>
          )}
          <View
            className={`gap-3 rounded-t-hero bg-surface px-4 pt-6 ${isLargeText ? 'grow' : ''}`}
            style={{paddingBottom: Math.max(bottom, 8)}}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
