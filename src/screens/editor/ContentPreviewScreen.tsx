import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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
  const {input} = route.params;
  const {t} = useTranslation('editor', {keyPrefix: 'preview'});
  const {data: media} = useMediaAssetQuery(input.mediaKey ?? null);
  const {data: poster} = useMediaAssetQuery(input.posterKey ?? null);
  const text = input.body ?? input.transcript;
  const picture = (
    <ContentImage
      item={{
        posterUrl: (poster ?? media)?.posterUrl ?? null,
        disciplineId: input.disciplineId ?? null,
        spaceId: input.spaceId ?? null,
      }}
      className="aspect-video rounded-card"
    />
  );

  return (
    <ScrollScreen
      background="surface"
      header={<NavigationHeader title={t('title')} />}>
      {media ? (
        <MediaPreview
          asset={media}
          captions={input.captions ?? null}
          picture={picture}
        />
      ) : (
        picture
      )}
      {!media && input.kind !== 'article' && (
        <NoticeBanner message={t('noFile')} />
      )}
      <PreviewDetails input={input} media={media} />
      {text && (
        <View className="gap-3 px-1">
          <Divider />
          <ArticleBody body={text} />
        </View>
      )}
    </ScrollScreen>
  );
}
