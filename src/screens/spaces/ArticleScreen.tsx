import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import {ArticleBody} from '../../components/ArticleBody';
import {ContentImage} from '../../components/ContentImage';
import {Divider} from '../../components/Divider';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {
  useCatalogueItem,
  useContentDetailQuery,
} from '../../hooks/contentQueries';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {ArticleSkeleton} from './components/ArticleSkeleton';
import {HealthNotice} from './components/HealthNotice';

const WORDS_PER_MINUTE = 200;

function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

export function ArticleScreen({navigation, route}: RootScreenProps<'Article'>) {
  const {contentId} = route.params;
  const {t} = useTranslation(['spaces', 'common']);
  const isOnline = useIsOnline();
  const detailQuery = useContentDetailQuery(contentId);
  const article = useCatalogueItem(contentId) ?? detailQuery.data;
  const body = detailQuery.data && (detailQuery.data.body ?? '');

  const isRefused = hasErrorCode(detailQuery.error, 'entitlement_required');
  useEffect(() => {
    if (isRefused) {
      navigation.replace('Paywall', {contentId});
    }
  }, [contentId, isRefused, navigation]);

  // The picture and the title would push the explanation and Retry off the screen.
  const hasFailed = body === undefined && (detailQuery.isError || !isOnline);
  const spaceId = article?.spaceId ?? null;
  return (
    <ScrollScreen
      background={hasFailed ? undefined : 'surface'}
      header={
        <NavigationHeader
          title={t(
            spaceId ? `common:spaces.${spaceId}` : 'common:kinds.article',
          )}
        />
      }>
      {article && !hasFailed && (
        <>
          <ContentImage item={article} className="aspect-video rounded-card" />
          <View className="gap-2 px-1 pt-1">
            <Text variant="title">{article.title}</Text>
            {article.summary !== '' && (
              <Text color="textSecondary">{article.summary}</Text>
            )}
            <Divider className="mt-2" />
          </View>
        </>
      )}
      {body === undefined ? (
        <QueryFallback
          query={detailQuery}
          errorTitle={t('article.loadError')}
          skeleton={<ArticleSkeleton />}
        />
      ) : (
        <View className="gap-3 px-1">
          <Text variant="label" weight="medium" color="primary">
            {t('article.readingTime', {count: estimateReadingMinutes(body)})}
          </Text>
          <ArticleBody body={body} />
          <HealthNotice spaceId={spaceId} />
        </View>
      )}
    </ScrollScreen>
  );
}
