import {ScrollScreen} from '../../components/ScrollScreen';
import {UnsentSessionBanner} from '../../components/UnsentSessionBanner';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useProgrammeQuery} from '../../hooks/programmeQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {FitnessCheckOffer} from '../progress/components/FitnessCheckOffer';
import {NotificationPrompt} from '../notifications/components/NotificationPrompt';
import {HomeHeader} from './components/HomeHeader';
import {ProgrammeCards} from './components/ProgrammeCards';

export function HomeScreen() {
  const programmeQuery = useProgrammeQuery();
  const catalogueQuery = useCatalogueQuery();
  const refresh = useManualRefresh(() =>
    Promise.all([programmeQuery.refetch(), catalogueQuery.refetch()]),
  );
  return (
    <ScrollScreen background="gradient" {...refresh}>
      <HomeHeader />
      <UnsentSessionBanner />
      <ProgrammeCards />
      <FitnessCheckOffer />
      <NotificationPrompt />
    </ScrollScreen>
  );
}
