import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {SceneImage} from '../../../components/SceneImage';
import {Screen} from '../../../components/Screen';
import {useTheme} from '../../../themes/useTheme';

/** The artwork on the gradient, above a sheet that holds `children`. */
export function PaywallLayout({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Screen background="gradient">
      <ScrollView bounces={false} contentContainerStyle={{flexGrow: 1}}>
        <View className="grow justify-center pb-2">
          <SceneImage scene="premium" height={isLargeText ? 100 : 150} />
          <View className="absolute right-4 top-1">
            <IconButton
              icon={X}
              accessibilityLabel={t('actions.close')}
              onPress={navigation.goBack}
            />
          </View>
        </View>
        <View
          className="gap-3 rounded-t-hero bg-surface px-4 pt-6"
          style={{paddingBottom: Math.max(bottom, 8)}}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
