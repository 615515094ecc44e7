import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useProgrammeQuery} from '../../hooks/programmeQueries';
import type {RootScreenProps} from '../../navigation/types';
import {findSession} from '../../utils/programme';
import {SessionDetail} from './components/SessionDetail';
import {SessionSkeleton} from './components/SessionSkeleton';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>) {
  const {t} = useTranslation('programme');
  const {contentId, plannedSessionId} = route.params;
  const {data: programme} = useProgrammeQuery();
  const catalogueQuery = useCatalogueQuery();
  const session =
    programme && findSession(programme, contentId, plannedSessionId);
  const content =
    session?.content ?? catalogueQuery.data?.find(({id}) => id === contentId);

  if (content) {
    return (
      <SessionDetail
        key={content.id}
        content={content}
        session={session}
        care={programme?.care}
      />
    );
  }
  return (
    <ScrollScreen header={<NavigationHeader />}>
      {catalogueQuery.data && !catalogueQuery.isFetching ? (
        <EmptyState
          scene="emptySearch"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}>
          <Button
            label={t('detail.openProgramme')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Programme'})}
          />
        </EmptyState>
      ) : (
        <QueryFallback
          query={catalogueQuery}
          errorTitle={t('detail.loadError')}
          skeleton={<SessionSkeleton />}
        />
      )}
    </ScrollScreen>
  );
}
