import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {QueryFallback} from '../../components/QueryFallback';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {useProgrammeQuery} from '../../hooks/programmeQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {WeekBrowser} from './components/WeekBrowser';

export function ProgrammeScreen() {
  const {t} = useTranslation('programme');
  const navigation = useNavigation();
  const query = useProgrammeQuery();
  const refresh = useManualRefresh(query.refetch);

  function openTools(): void {
    navigation.navigate('Tabs', {
      screen: 'Spaces',
      params: {screen: 'Tools', initial: false, pop: true},
    });
  }

  return (
    <ScrollScreen background="gradient" {...refresh}>
      <ScreenHeader title={t('title')} subtitle={t('subtitle')} />
      <StaleDataBanner query={query} />
      {query.data ? (
        <WeekBrowser programme={query.data} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('loadError')}
          skeleton={<SkeletonRows label={t('loading')} />}>
          <Button variant="text" label={t('openTools')} onPress={openTools} />
        </QueryFallback>
      )}
    </ScrollScreen>
  );
}
