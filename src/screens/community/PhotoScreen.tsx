import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StatusBar} from 'react-native';
import {resolveApiUrl} from '../../api/urls';
import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {RootScreenProps} from '../../navigation/types';
import {ThemeScope} from '../../themes/ThemeScope';

const ZOOM_FACTOR = 2.5;

export function PhotoScreen({route}: RootScreenProps<'Photo'>) {
  const {t} = useTranslation('community');
  const {url, width, height} = route.params.photo;
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const fittedScale = Math.min(
    viewport.width / width,
    viewport.height / height,
  );
  const scale = isZoomed ? fittedScale * ZOOM_FACTOR : fittedScale;

  return (
    <ThemeScope isDark>
      <StatusBar barStyle="light-content" />
      <Screen>
        <NavigationHeader title={t('photo.title')} dismissal="close" />
        <ScrollView
          onLayout={event => setViewport(event.nativeEvent.layout)}
          contentContainerStyle={{flexGrow: 1}}>
          <ScrollView
            horizontal
            contentContainerStyle={{
              flexGrow: 1,
              alignItems: 'center',
              justifyContent: 'center',
            }}>
            {hasFailed ? (
              <Text className="text-center" style={{maxWidth: viewport.width}}>
                {t('photo.unavailable')}
              </Text>
            ) : (
              <Image
                accessible
                role="img"
                aria-label={t('photo.title')}
                source={{uri: resolveApiUrl(url)}}
                style={{width: width * scale, height: height * scale}}
                onError={() => setHasFailed(true)}
              />
            )}
          </ScrollView>
        </ScrollView>
        <Footer>
          <Button
            variant="soft"
            isDisabled={hasFailed}
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(isZoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Footer>
      </Screen>
    </ThemeScope>
  );
}
