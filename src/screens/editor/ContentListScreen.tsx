import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {EditorContentRow} from '../../api/editor';
import {hasErrorCode} from '../../api/errors';
import {loadNextPage, NextPageButton} from '../../components/NextPageButton';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {hasFilters, useEditorContentListQuery} from '../../hooks/editorQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {ContentFilterBar} from './components/ContentFilterBar';
import {ContentListRow} from './components/ContentListRow';
import {NoContentState} from './components/NoContentState';
import {NO_FILTERS} from './contentList';

function renderRow({item}: {item: EditorContentRow}) {
  return <ContentListRow item={item} />;
}

export function ContentListScreen() {
  const {t} = useTranslation('editor', {keyPrefix: 'list'});
  const contentContainerStyle = useContentContainerStyle({gap: 10});
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useDebouncedValue(filters.search.trim());
  const appliedFilters = {...filters, search};
  const listQuery = useEditorContentListQuery(appliedFilters);
  const refresh = useManualRefresh(listQuery.refetch);

  const {data: list} = listQuery;
  const isCatalogueEmpty = list?.totalCount === 0;
  // The server refuses text that no item can contain: too long, or with a NUL character.
  const isSearchRefused = hasErrorCode(listQuery.error, 'validation_failed');

  function formatSubtitle(): string | undefined {
    if (!list || isCatalogueEmpty) {
      return undefined;
    }
    if (listQuery.isPlaceholderData) {
      return t('searching');
    }
    const total = t('itemCount', {count: list.totalCount});
    const count = list.items.length;
    if (!hasFilters(appliedFilters)) {
      return total;
    }
    return t(listQuery.hasNextPage ? 'partialMatchCount' : 'matchCount', {
      count,
      total,
    });
  }

  return (
    <Screen background="gradient">
      <FlatList
        data={list?.items}
        renderItem={renderRow}
        onEndReached={() => loadNextPage(listQuery)}
        ListHeaderComponent={
          <View className="gap-2.5 pb-0.5">
            <ScreenHeader title={t('title')} subtitle={formatSubtitle()} />
            {!isCatalogueEmpty && (
              <ContentFilterBar filters={filters} onChange={setFilters} />
            )}
            <StaleDataBanner query={listQuery} offlineMessage={t('offline')} />
          </View>
        }
        ListEmptyComponent={
          list || isSearchRefused ? (
            <NoContentState
              isFiltered={!isCatalogueEmpty}
              onClearFilters={() => setFilters(NO_FILTERS)}
            />
          ) : (
            <QueryFallback query={listQuery} errorTitle={t('loadError')} />
          )
        }
        ListFooterComponent={
          <NextPageButton query={listQuery} label={t('showMore')} />
        }
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
        {...refresh}
      />
    </Screen>
  );
}
