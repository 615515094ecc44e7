import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import type {PostPhoto} from '../../api/community';
import {resolveApiUrl} from '../../api/urls';
import {PhotoFrame} from './PhotoFrame';

// Taller and wider photos are cropped in a card, and shown whole when opened.
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

export function PhotoButton({photo}: {photo: PostPhoto}) {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Pressable
      role="button"
      aria-label={t('photo.open')}
      onPress={() => navigation.navigate('Photo', {photo})}
      className="active:opacity-80">
      <PhotoFrame uri={resolveApiUrl(photo.url)} aspectRatio={aspectRatio} />
    </Pressable>
  );
}
