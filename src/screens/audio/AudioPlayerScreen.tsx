import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ArticleBody} from '../../components/ArticleBody';
import {ContentImage} from '../../components/ContentImage';
import {Divider} from '../../components/Divider';
import {NavigationHeader} from '../../components/NavigationHeader';
import {PlaybackControls} from '../../components/PlaybackControls';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {UnavailableContent} from '../../components/UnavailableContent';
import {useCatalogueItem} from '../../hooks/contentQueries';
import {useAudioPlayer} from '../../hooks/useAudioPlayer';
import type {RootScreenProps} from '../../navigation/types';
import {formatContentDetails} from '../../utils/contentDetails';
import {AudioStatusNotice} from './components/AudioStatusNotice';

export function AudioPlayerScreen({route}: RootScreenProps<'AudioPlayer'>) {
  const {contentId} = route.params;
  const {t} = useTranslation('spaces');
  const {track, start} = useAudioPlayer();
  const requestedItem = useCatalogueItem(contentId);
  useEffect(() => {
    if (requestedItem) {
      start(requestedItem);
    }
  }, [requestedItem, start]);

  const header = <NavigationHeader title={t('audio.title')} />;
  // Until the effect has run, `track` is null or still the previous item.
  if (track?.item.id !== contentId) {
    return (
      <ScrollScreen background="surface" header={header}>
        {!requestedItem && <UnavailableContent />}
      </ScrollScreen>
    );
  }
  const {item, playback} = track;
  const {status, detail} = playback;
  return (
    <ScrollScreen background="surface" header={header}>
      <AudioStatusNotice playback={playback} />
      <ContentImage item={item} className="aspect-video rounded-card" />
      <View className="gap-1 px-1">
        <Text variant="title">{item.title}</Text>
        <Text variant="label" color="textSecondary">
          {status === 'loading' || status === 'buffering'
            ? t(`audio.status.${status}`)
            : formatContentDetails(item)}
        </Text>
      </View>
      <View className="px-1 pb-2">
        <PlaybackControls playback={playback} />
      </View>
      {detail?.transcript ? (
        <View className="gap-3 px-1">
          <Divider className="mb-1" />
          <Text variant="heading">{t('audio.transcript')}</Text>
          <ArticleBody body={detail.transcript} />
        </View>
      ) : null}
    </ScrollScreen>
  );
}
