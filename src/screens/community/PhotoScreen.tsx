import RefreshCw from 'lucide-react-native/icons/refresh-cw';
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
import {Text} from '../../components/Text';
import type {RootScreenProps} from '../../navigation/types';
import {ThemeScope} from '../../themes/ThemeScope';
import {ZoomablePhoto} from './components/ZoomablePhoto';

const ZOOM_FACTOR = 2.5;

export function PhotoScreen({route}: RootScreenProps<'Photo'>) {
  const {t} = useTranslation(['community', 'common']);
  const [isZoomed, setIsZoomed] = useState(false);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  return (
    <ThemeScope isDark>
      <StatusBar barStyle="light-content" />
      <Screen>
        <NavigationHeader title={t('photo.title')} dismissal="close" />
        {status === 'failed' ? (
          <View className="flex-1 justify-center px-4">
            <EmptyState
              scene="error"
              title={t('photo.errorTitle')}
              message={t('common:loadError.message')}>
              <Button
                label={t('common:actions.retry')}
                icon={RefreshCw}
                onPress={() => setStatus('loading')}
              />
            </EmptyState>
          </View>
        ) : (
          <>
            <View className="flex-1">
              {status === 'loading' && (
                <View className="absolute h-full w-full items-center justify-center px-4">
                  <Text color="textSecondary" className="text-center">
                    {t('photo.loading')}
                  </Text>
                </View>
              )}
              <ZoomablePhoto
                photo={route.params.photo}
                zoomFactor={isZoomed ? ZOOM_FACTOR : 1}
                onLoad={() => setStatus('loaded')}
                onError={() => setStatus('failed')}
              />
            </View>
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
