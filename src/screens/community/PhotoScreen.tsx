import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {ThemeScope} from '../../themes/ThemeScope';
import {ZoomablePhoto} from './components/ZoomablePhoto';

const ZOOM_FACTOR = 2.5;

export function PhotoScreen({route}: RootScreenProps<'Photo'>) {
  const {t} = useTranslation(['community', 'common']);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ThemeScope isDark>
      <StatusBar barStyle="light-content" />
      <Screen>
        <NavigationHeader title={t('photo.title')} dismissal="close" />
        {hasFailed ? (
          <View className="flex-1 justify-center px-4">
            <EmptyState scene="error" title={t('photo.unavailable')}>
              <Button
                label={t('common:actions.retry')}
                onPress={() => setHasFailed(false)}
              />
            </EmptyState>
          </View>
        ) : (
          <>
            <ZoomablePhoto
              photo={route.params.photo}
              zoomFactor={isZoomed ? ZOOM_FACTOR : 1}
              onError={() => setHasFailed(true)}
            />
            <Footer>
              <Button
                variant="soft"
                icon={isZoomed ? ZoomOut : ZoomIn}
                label={t(isZoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
                onPress={() => setIsZoomed(!isZoomed)}
              />
            </Footer>
          </>
        )}
      </Screen>
    </ThemeScope>
  );
}
