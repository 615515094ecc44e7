import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {loadNextPage, NextPageButton} from '../../components/NextPageButton';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {
  useOpenFlagsQuery,
  useRefetchInbox,
  useWaitingThreadsQuery,
} from '../../hooks/coachQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {InboxHeader} from './components/InboxHeader';
import {ListSegment} from './components/ListSegment';
import {OpenFlagList} from './components/OpenFlagList';
import {WaitingThreadRow} from './components/WaitingThreadRow';

export function InboxScreen() {
  const {t} = useTranslation('coach');
  const flagsQuery = useOpenFlagsQuery();
  const threadsQuery = useWaitingThreadsQuery();
  const refetch = useRefetchInbox();
  const manualRefresh = useManualRefresh(refetch);
  const contentContainerStyle = useContentContainerStyle({gap: 0});

  // Threads wait for the flags, so that an inbox is never shown without them.
  const threads = flagsQuery.data && threadsQuery.data;
  const failedQuery = flagsQuery.isError ? flagsQuery : threadsQuery;
  const status = {...failedQuery, data: threads, refetch};

  return (
    <Screen background="gradient">
      <FlatList
        {...manualRefresh}
        data={threads}
        contentContainerStyle={contentContainerStyle}
        onEndReached={() => loadNextPage(threadsQuery)}
        renderItem={({item, index}) => (
          <ListSegment index={index} count={threads?.length ?? 0}>
            <WaitingThreadRow thread={item} />
          </ListSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <InboxHeader />
            <StaleDataBanner query={status} offlineMessage={t('offline')} />
            <OpenFlagList query={flagsQuery} />
            {Boolean(threads?.length) && (
              <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1">
                <Text variant="subheading" role="heading">
                  {t('inbox.unanswered')}
                </Text>
                <Text variant="label">{t('inbox.oldestFirst')}</Text>
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          threads ? (
            <Card>
              <EmptyState
                scene="emptyInbox"
                title={t('inbox.empty.title')}
                message={t('inbox.empty.message')}
              />
            </Card>
          ) : (
            <QueryFallback
              query={status}
              errorTitle={t('inbox.loadError')}
              skeleton={<SkeletonRows leading="avatar" />}
            />
          )
        }
        ListFooterComponent={
          <NextPageButton query={threadsQuery} label={t('showMore')} />
        }
      />
    </Screen>
  );
}
