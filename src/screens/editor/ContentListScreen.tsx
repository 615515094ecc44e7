import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {EditorContentRow} from '../../api/editor';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {useEditorContentListQuery} from '../../hooks/editorQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {ContentFilterBar} from './components/ContentFilterBar';
import {ContentListRow} from './components/ContentListRow';
import {NoContentState} from './components/NoContentState';
import {createSearchIndex, filterContent, NO_FILTERS} from './contentList';

function renderRow({item}: {item: EditorContentRow}) {
  return <ContentListRow item={item} />;
}

export function ContentListScreen() {
  const {t} = useTranslation('editor', {keyPrefix: 'list'});
  const contentContainerStyle = useContentContainerStyle({gap: 10});
  const listQuery = useEditorContentListQuery();
  const refresh = useManualRefresh(listQuery.refetch);
  const [filters, setFilters] = useState(NO_FILTERS);

  const {data: items} = listQuery;
  const searchIndex = useMemo(() => createSearchIndex(items ?? []), [items]);
  const matches = filterContent(searchIndex, filters);
  const hasItems = searchIndex.length > 0;
  const total = t('itemCount', {count: searchIndex.length});
  const subtitle =
    matches.length < searchIndex.length
      ? t('matchCount', {count: matches.length, total})
      : total;

  return (
    <Screen background="gradient">
      <FlatList
        data={matches}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="gap-2.5 pb-0.5">
            <ScreenHeader
              title={t('title')}
              subtitle={hasItems ? subtitle : undefined}
            />
            <StaleDataBanner query={listQuery} offlineMessage={t('offline')} />
            {hasItems && (
              <ContentFilterBar filters={filters} onChange={setFilters} />
            )}
          </View>
        }
        ListEmptyComponent={
          items ? (
            <NoContentState
              isFiltered={hasItems}
              onClearFilters={() => setFilters(NO_FILTERS)}
            />
          ) : (
            <QueryFallback query={listQuery} errorTitle={t('loadError')} />
          )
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
