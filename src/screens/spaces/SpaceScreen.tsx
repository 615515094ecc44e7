import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {ContentItem, SpaceId} from '../../api/content';
import {ContentRow} from '../../components/ContentRow';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {useHasPremium} from '../../hooks/billingQueries';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {SpacesStackParamList} from '../../navigation/SpacesNavigator';
import {formatVideoDetails} from '../../utils/contentDetails';
import {sortByAccess} from '../../utils/contentSelection';
import {AudioRow} from './components/AudioRow';
import {HealthNotice} from './components/HealthNotice';
import {SpaceIntroduction} from './components/SpaceIntroduction';

const KINDS: ContentItem['kind'][] = ['video', 'audio', 'article', 'tool'];

/** The space's items, grouped by kind. */
function selectSpaceItems(items: ContentItem[], spaceId: SpaceId) {
  return KINDS.flatMap(kind =>
    items.filter(item => item.spaceId === spaceId && item.kind === kind),
  );
}

function renderRow(item: ContentItem) {
  switch (item.kind) {
    case 'video':
      return <ContentRow item={item} details={formatVideoDetails(item)} />;
    case 'audio':
      return <AudioRow item={item} />;
    default:
      return (
        <ContentRow
          item={item}
          details={item.summary}
          hasKindTile={!item.posterUrl}
        />
      );
  }
}

export function SpaceScreen({
  route,
}: NativeStackScreenProps<SpacesStackParamList, 'Space'>) {
  const {spaceId} = route.params;
  const {t} = useTranslation(['spaces', 'common']);
  const contentContainerStyle = useContentContainerStyle({gap: 10});
  const catalogueQuery = useCatalogueQuery();
  const hasPremium = useHasPremium();
  const refresh = useManualRefresh(catalogueQuery.refetch);
  const {data: catalogueItems} = catalogueQuery;
  const items = useMemo(
    () =>
      selectSpaceItems(sortByAccess(catalogueItems ?? [], hasPremium), spaceId),
    [catalogueItems, hasPremium, spaceId],
  );
  const hasSeveralKinds = items.some(item => item.kind !== items[0].kind);

  const listHeader = (
    <View className="gap-3">
      <StaleDataBanner
        query={catalogueQuery}
        offlineMessage={t('offlineBanner')}
      />
      <SpaceIntroduction spaceId={spaceId} />
      {catalogueItems && <HealthNotice spaceId={spaceId} />}
    </View>
  );
  const emptyState = catalogueItems ? (
    <EmptyState
      scene="emptySearch"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  ) : (
    <QueryFallback
      isSection
      query={catalogueQuery}
      errorTitle={t('loadError')}
    />
  );
  return (
    <Screen>
      <NavigationHeader title={t(`common:spaces.${spaceId}`)} />
      <FlatList
        data={items}
        renderItem={({item, index}) => (
          <>
            {hasSeveralKinds && item.kind !== items[index - 1]?.kind && (
              <Text role="heading" variant="subheading" className="px-1 py-2">
                {t(`sections.${item.kind}`)}
              </Text>
            )}
            {renderRow(item)}
          </>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        contentContainerStyle={contentContainerStyle}
        {...refresh}
      />
    </Screen>
  );
}
