import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MediaAsset} from '../../../api/media';
import {QueryFallback} from '../../../components/QueryFallback';
import {Skeleton} from '../../../components/Skeleton';
import {usePreviewUriQuery} from '../../../hooks/editorQueries';
import {useServices} from '../../../native/services';
import {PreviewPlayer} from './PreviewPlayer';

const A4_ASPECT_RATIO = 210 / 297;

interface MediaPreviewProps {
  asset: MediaAsset;
  captions: string | null;
  picture: ReactNode;
}

export function MediaPreview({asset, captions, picture}: MediaPreviewProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'preview'});
  const {PdfViewer} = useServices();
  const uriQuery = usePreviewUriQuery(asset.key);
  const [hasFailed, setHasFailed] = useState(false);

  async function reloadMedia(): Promise<void> {
    await uriQuery.refetch();
    setHasFailed(false);
  }

  if (!uriQuery.data || hasFailed) {
    const isError = uriQuery.isError || hasFailed;
    return (
      <QueryFallback
        query={{...uriQuery, isError, refetch: reloadMedia}}
        errorTitle={t('loadError')}
        skeleton={
          <Skeleton>
            <View className="aspect-video rounded-card bg-border" />
          </Skeleton>
        }
      />
    );
  }
  if (asset.kind === 'pdf') {
    return (
      <View
        className="overflow-hidden rounded-card border border-border"
        style={{aspectRatio: A4_ASPECT_RATIO}}>
        <PdfViewer uri={uriQuery.data} onError={() => setHasFailed(true)} />
      </View>
    );
  }
  return (
    <PreviewPlayer
      uri={uriQuery.data}
      durationSec={asset.durationSec ?? 0}
      isAudio={asset.kind === 'audio'}
      captions={captions}
      picture={picture}
      onError={() => setHasFailed(true)}
    />
  );
}
