import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {ContentRow} from '../../components/ContentRow';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {RootScreenProps} from '../../navigation/types';
import {formatContentDetails} from '../../utils/contentDetails';
import {selectNewContent} from '../../utils/contentSelection';

export function NewContentScreen({navigation}: RootScreenProps<'NewContent'>) {
  const {t} = useTranslation('library');
  const contentContainerStyle = useContentContainerStyle({gap: 10});
  const catalogueQuery = useCatalogueQuery();
  const refresh = useManualRefresh(catalogueQuery.refetch);
  const {data: items} = catalogueQuery;

  const emptyState = items ? (
    <EmptyState
      scene="emptySearch"
      title={t('newContent.emptyTitle')}
      message={t('newContent.emptyMessage')}>
      <Button
        label={t('newContent.openLibrary')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Library'})}
      />
    </EmptyState>
  ) : (
    <QueryFallback
      query={catalogueQuery}
      errorTitle={t('newContent.loadError')}
    />
  );
  return (
    <Screen>
      <NavigationHeader title={t('newContent.title')} />
      <FlatList
        data={items && selectNewContent(items)}
        renderItem={({item}) => (
          <ContentRow item={item} details={formatContentDetails(item)} />
        )}
        ListHeaderComponent={
          <StaleDataBanner
            query={catalogueQuery}
            offlineMessage={t('offlineBanner')}
          />
        }
        ListEmptyComponent={emptyState}
        contentContainerStyle={contentContainerStyle}
        {...refresh}
      />
    </Screen>
  );
}
