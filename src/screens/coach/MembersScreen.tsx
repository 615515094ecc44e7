import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {loadNextPage, NextPageButton} from '../../components/NextPageButton';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {useMemberSearchQuery} from '../../hooks/coachQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {ListSegment} from './components/ListSegment';
import {MemberRow} from './components/MemberRow';

export function MembersScreen() {
  const {t} = useTranslation('coach');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMemberSearchQuery(search);
  const members = query.data;
  const manualRefresh = useManualRefresh(query.refetch);
  const contentContainerStyle = useContentContainerStyle({gap: 0});
  const emptyKey = search ? 'members.noMatch' : 'members.empty';

  return (
    <Screen background="gradient">
      <FlatList
        {...manualRefresh}
        data={members}
        contentContainerStyle={contentContainerStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => loadNextPage(query)}
        renderItem={({item, index}) => (
          <ListSegment index={index} count={members?.length ?? 0}>
            <MemberRow member={item} />
          </ListSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ScreenHeader
              title={t('members.title')}
              subtitle={t('members.subtitle')}
            />
            <SearchField
              label={t('members.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <StaleDataBanner query={query} offlineMessage={t('offline')} />
          </View>
        }
        ListEmptyComponent={
          members ? (
            <Card>
              <EmptyState
                scene="emptySearch"
                title={t(`${emptyKey}.title`)}
                message={t(`${emptyKey}.message`)}
              />
            </Card>
          ) : (
            <QueryFallback
              query={query}
              errorTitle={t('members.loadError')}
              skeleton={<SkeletonRows leading="avatar" />}
            />
          )
        }
        ListFooterComponent={
          <NextPageButton query={query} label={t('showMore')} />
        }
      />
    </Screen>
  );
}
