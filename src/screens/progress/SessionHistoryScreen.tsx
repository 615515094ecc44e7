import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Card} from '../../components/Card';
import {NavigationHeader} from '../../components/NavigationHeader';
import {loadNextPage, NextPageButton} from '../../components/NextPageButton';
import {PastSessionRow} from '../../components/progress/PastSessionRow';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {usePastSessionsQuery} from '../../hooks/progressQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {RootScreenProps} from '../../navigation/types';

/** Reached from the list of recent sessions, so there is always at least one. */
export function SessionHistoryScreen({
  route,
}: RootScreenProps<'SessionHistory'>) {
  const {t} = useTranslation('progress', {keyPrefix: 'history'});
  const query = usePastSessionsQuery(route.params.memberId);
  const refreshProps = useManualRefresh(query.refetch);
  const contentContainerStyle = useContentContainerStyle({gap: 10});

  return (
    <Screen>
      <NavigationHeader title={t('title')} />
      <FlatList
        data={query.data}
        renderItem={({item}) => (
          <Card padding="compact">
            <PastSessionRow session={item} />
          </Card>
        )}
        contentContainerStyle={contentContainerStyle}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={<StaleDataBanner query={query} />}
        ListEmptyComponent={
          <QueryFallback query={query} errorTitle={t('errorTitle')} />
        }
        ListFooterComponent={
          <NextPageButton query={query} label={t('loadMore')} />
        }
        {...refreshProps}
      />
    </Screen>
  );
}
