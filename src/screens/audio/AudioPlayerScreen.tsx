import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ArticleBody} from '../../components/ArticleBody';
import {ContentImage} from '../../components/ContentImage';
import {Divider} from '../../components/Divider';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SeekBar} from '../../components/SeekBar';
import {Text} from '../../components/Text';
import {TransportControls} from '../../components/TransportControls';
import {useCatalogueItem} from '../../hooks/contentQueries';
import type {RootScreenProps} from '../../navigation/types';
import {formatContentDetails} from '../../utils/contentDetails';
import {AudioStatusNotice} from './components/AudioStatusNotice';
import {useAudioPlayer} from './useAudioPlayer';

export function AudioPlayerScreen({route}: RootScreenProps<'AudioPlayer'>) {
  const {t} = useTranslation('spaces');
  const {track, start, togglePaused} = useAudioPlayer();
  const requestedItem = useCatalogueItem(route.params.contentId);
  useEffect(() => {
    if (requestedItem) {
      start(requestedItem);
    }
  }, [requestedItem, start]);

  const header = <NavigationHeader title={t('audio.title')} />;
  if (!track) {
    return <ScrollScreen background="surface" header={header} />;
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
      <View className="gap-2 px-1 pb-2">
        <SeekBar
          timeline={playback.timeline}
          durationSec={playback.durationSec}
          onSeek={playback.seekTo}
        />
        <TransportControls
          isPaused={playback.isPaused}
          onTogglePaused={togglePaused}
          onSeekBy={playback.seekBy}
        />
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
