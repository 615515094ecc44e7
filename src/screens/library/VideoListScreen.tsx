import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Search from 'lucide-react-native/icons/search';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {ContentItem} from '../../api/content';
import {ContentRow} from '../../components/ContentRow';
import {IconButton} from '../../components/IconButton';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {useHasPremium} from '../../hooks/billingQueries';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useProfileQuery} from '../../hooks/profileQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {LibraryStackParamList} from '../../navigation/LibraryNavigator';
import {formatVideoDetails} from '../../utils/contentDetails';
import {sortByAccess} from '../../utils/contentSelection';
import {joinDetails} from '../../utils/format';
import {
  clearFilters,
  createSearchIndex,
  DEFAULT_FILTERS,
  filterVideos,
} from '../../utils/videoFilters';
import {NoVideosState} from './components/NoVideosState';
import {VideoFilterBar} from './components/VideoFilterBar';

function renderVideo({item}: {item: ContentItem}) {
  return <ContentRow item={item} details={formatVideoDetails(item)} />;
}

export function VideoListScreen({
  route,
}: NativeStackScreenProps<LibraryStackParamList, 'VideoList'>) {
  const {disciplineId} = route.params;
  const {t} = useTranslation(['library', 'common']);
  const contentContainerStyle = useContentContainerStyle({gap: 10});
  const catalogueQuery = useCatalogueQuery();
  const profileQuery = useProfileQuery();
  const hasPremium = useHasPremium();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ContentItem>>(null);
  const refresh = useManualRefresh(catalogueQuery.refetch);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isSearchVisible, setIsSearchVisible] = useState(!disciplineId);

  const {data: items} = catalogueQuery;
  const conditions = profileQuery.data?.conditions;
  const searchIndex = useMemo(
    () =>
      items && createSearchIndex(sortByAccess(items, hasPremium), disciplineId),
    [items, hasPremium, disciplineId],
  );
  // Without the member's conditions, the list would pass unsafe videos off as safe.
  const result = useMemo(
    () =>
      searchIndex &&
      conditions &&
      filterVideos(searchIndex, filters, conditions),
    [searchIndex, filters, conditions],
  );

  const pendingQuery = items ? profileQuery : catalogueQuery;
  const hasFailed = !result && (pendingQuery.isError || !isOnline);

  function changeSearchText(searchText: string): void {
    setFilters({...filters, searchText});
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  const listHeader = (
    <View className="gap-3">
      <StaleDataBanner
        query={catalogueQuery}
        offlineMessage={t('offlineBanner')}
      />
      {!hasFailed && (
        <VideoFilterBar
          filters={filters}
          conditions={conditions}
          onChange={setFilters}
        />
      )}
      {result && result.videos.length + result.hiddenCount > 0 && (
        <Text
          aria-live="polite"
          variant="label"
          weight="medium"
          color="textSecondary"
          className="px-1">
          {joinDetails(
            t('videoCount', {count: result.videos.length}),
            result.hiddenCount > 0 &&
              t('filters.hiddenCount', {count: result.hiddenCount}),
          )}
        </Text>
      )}
    </View>
  );

  function renderEmptyState() {
    if (!searchIndex || !conditions) {
      return (
        <QueryFallback
          query={pendingQuery}
          errorTitle={t('loadError')}
          skeleton={<SkeletonRows label={t('loading')} />}
        />
      );
    }
    const clearedFilters = clearFilters(filters);
    const {videos} = filterVideos(searchIndex, clearedFilters, conditions);
    return (
      <NoVideosState
        unfilteredCount={videos.length}
        onClearFilters={() => setFilters(clearedFilters)}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={
          disciplineId
            ? t(`common:disciplines.${disciplineId}`)
            : t('allVideos')
        }
        action={
          !isSearchVisible && (
            <IconButton
              icon={Search}
              accessibilityLabel={t('search')}
              onPress={() => setIsSearchVisible(true)}
            />
          )
        }
      />
      {isSearchVisible && (
        <View className="px-4 pb-2">
          <SearchField
            autoFocus
            label={t('search')}
            value={filters.searchText}
            onChangeText={changeSearchText}
          />
        </View>
      )}
      <FlatList
        ref={listRef}
        data={result?.videos}
        renderItem={renderVideo}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={result?.videos.length ? null : renderEmptyState()}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
        {...refresh}
      />
    </Screen>
  );
}
