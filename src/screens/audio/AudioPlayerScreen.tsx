import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ArticleBody} from '../../components/ArticleBody';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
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
    return <ScrollScreen header={header} />;
  }
  const {item, playback} = track;
  const {status, detail} = playback;
  return (
    <ScrollScreen header={header}>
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
      <Card className="gap-2 pt-2">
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
      </Card>
      {detail?.transcript ? (
        <Card className="gap-3">
          <Text variant="heading">{t('audio.transcript')}</Text>
          <ArticleBody body={detail.transcript} />
        </Card>
      ) : null}
    </ScrollScreen>
  );
}
