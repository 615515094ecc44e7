import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {FitnessCheckCard} from '../../components/progress/FitnessCheckCard';
import {ProgressCards} from '../../components/progress/ProgressCards';
import {ProgressSkeleton} from '../../components/progress/ProgressSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {UnsentSessionBanner} from '../../components/UnsentSessionBanner';
import {useProgressQuery} from '../../hooks/progressQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {RootScreenProps} from '../../navigation/types';

export function ProgressScreen({navigation}: RootScreenProps<'Progress'>) {
  const {t} = useTranslation(['progress', 'common']);
  const query = useProgressQuery();
  const refreshProps = useManualRefresh(query.refetch);
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('title')} />}
      {...refreshProps}>
      <UnsentSessionBanner />
      <StaleDataBanner query={query} />
      {query.data ? (
        <>
          <ProgressCards
            progress={query.data}
            emptyState={
              <Card>
                <EmptyState
                  scene="sessionComplete"
                  title={t('empty.title')}
                  message={t('empty.message')}>
                  <Button
                    label={t('empty.action')}
                    onPress={() =>
                      navigation.popTo('Tabs', {screen: 'Programme'})
                    }
                  />
                </EmptyState>
              </Card>
            }>
            <FitnessCheckCard check={query.data.fitnessCheck} />
          </ProgressCards>
          <Text variant="label" color="textSecondary" className="px-1">
            {t('common:healthNotice')}
          </Text>
        </>
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('errorTitle')}
          skeleton={<ProgressSkeleton />}
        />
      )}
    </ScrollScreen>
  );
}
