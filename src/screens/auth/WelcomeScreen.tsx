import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {sceneArtwork} from '../../assets/artwork';
import logo from '../../assets/logo.webp';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {OptionSheet} from '../../components/OptionSheet';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {Text} from '../../components/Text';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useTextScaleChoice} from '../../hooks/useTextScaleChoice';
import type {RootScreenProps} from '../../navigation/types';
import {palettes} from '../../themes/colors';
import {useTheme} from '../../themes/useTheme';

const BENEFITS = [
  {key: 'noFloorWork', icon: Armchair},
  {key: 'programme', icon: CalendarCheck},
  {key: 'coaches', icon: MessageCircleHeart},
] as const;

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>) {
  const {t} = useTranslation(['auth', 'common', 'settings']);
  const {isLargeText} = useTheme();
  const bottomInset = useBottomInset();
  const textScaleChoice = useTextScaleChoice();
  const [isChoosingTextSize, setIsChoosingTextSize] = useState(false);

  return (
    <Screen background="gradient">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pt-2">
          <View className="flex-row items-center gap-2.5">
            <View className="rounded-scale p-1.5" style={styles.logoTile}>
              <Image aria-hidden source={logo} style={styles.logo} />
            </View>
            <Text variant="heading" maxScale={1.4}>
              {t('common:appName')}
            </Text>
          </View>
          <Button
            isSmall
            variant="soft"
            icon={ALargeSmall}
            label={t('settings:textSize.title')}
            onPress={() => setIsChoosingTextSize(true)}
          />
        </View>
        <View className="grow items-center justify-end overflow-hidden pb-3">
          <Image
            aria-hidden
            source={sceneArtwork.welcome}
            resizeMode="contain"
            style={isLargeText ? styles.smallScene : styles.scene}
          />
        </View>
        <View className="gap-2 rounded-t-hero bg-surface pb-4 pl-5 pr-3 pt-6">
          <ScreenTitle
            variant={isLargeText ? 'title' : 'display'}
            style={styles.title}>
            {t('welcome.title')}
          </ScreenTitle>
          <Text color="textSecondary">{t('welcome.subtitle')}</Text>
          <View className="gap-2 pt-2">
            {BENEFITS.map(({key, icon}) => (
              <View key={key} className="flex-row gap-2.5">
                <Icon icon={icon} color="primary" size={22} alignWith="body" />
                <Text className="flex-1">{t(`welcome.${key}`)}</Text>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <View
        className={`gap-3 border-border bg-surface px-4 ${isLargeText ? 'border-t pt-3' : 'pt-2'}`}
        style={{paddingBottom: Math.max(bottomInset, 16)}}>
        <Button
          label={t('createAccount')}
          onPress={() => navigation.navigate('Registration')}
        />
        <Button
          variant="outline"
          label={t('signIn.action')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
      <OptionSheet
        isVisible={isChoosingTextSize}
        title={t('settings:textSize.title')}
        onClose={() => setIsChoosingTextSize(false)}
        {...textScaleChoice}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logoTile: {backgroundColor: palettes.blue.light.surface},
  logo: {width: 36, height: 36},
  // The artwork has wide empty margins, which the screen's edges crop.
  scene: {width: 448, height: 252},
  smallScene: {width: 256, height: 144},
  title: {letterSpacing: -0.5},
});
