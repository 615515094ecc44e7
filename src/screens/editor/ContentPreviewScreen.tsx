import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../../api/content';
import {ArticleBody} from '../../components/ArticleBody';
import {ContentImage} from '../../components/ContentImage';
import {Divider} from '../../components/Divider';
import {NavigationHeader} from '../../components/NavigationHeader';
import {NoticeBanner} from '../../components/NoticeBanner';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useMediaAssetQuery} from '../../hooks/editorQueries';
import type {RootScreenProps} from '../../navigation/types';
import {MediaPreview} from './components/MediaPreview';
import {PreviewDetails} from './components/PreviewDetails';

export function ContentPreviewScreen({
  route,
}: RootScreenProps<'ContentPreview'>) {
  const {contentId, input} = route.params;
  const {t} = useTranslation('editor', {keyPrefix: 'preview'});
  const {data: media} = useMediaAssetQuery(input.mediaKey);
  const {data: poster} = useMediaAssetQuery(input.posterKey);
  const item: ContentItem = {
    ...input,
    id: contentId,
    title: input.title.trim() || t('untitled'),
    posterUrl: (poster ?? media)?.posterUrl ?? null,
    durationSec: media?.durationSec ?? null,
    pageCount: media?.pageCount ?? null,
    floorWork: false,
  };
  const text = input.body ?? input.transcript;
  const picture = (
    <ContentImage item={item} className="aspect-video rounded-card" />
  );

  return (
    <ScrollScreen
      background="surface"
      header={<NavigationHeader title={t('title')} />}>
      {media ? (
        <MediaPreview
          asset={media}
          captions={input.captions}
          picture={picture}
        />
      ) : (
        picture
      )}
      {!media && item.kind !== 'article' && (
        <NoticeBanner message={t('noFile')} />
      )}
      <PreviewDetails item={item} />
      {text && (
        <View className="gap-3 px-1">
          <Divider />
          <ArticleBody body={text} />
        </View>
      )}
    </ScrollScreen>
  );
}
