import {ScrollScreen} from '../../components/ScrollScreen';
import {ToolsCard} from '../../components/ToolsCard';
import {UnsentSessionBanner} from '../../components/UnsentSessionBanner';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useProgrammeQuery} from '../../hooks/programmeQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {FitnessCheckOffer} from './components/FitnessCheckOffer';
import {HomeHeader} from './components/HomeHeader';
import {NewContentCarousel} from './components/NewContentCarousel';
import {NotificationPrompt} from './components/NotificationPrompt';
import {ProgrammeCards} from './components/ProgrammeCards';
import {RoutineCard} from './components/RoutineCard';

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
      <RoutineCard />
      <FitnessCheckOffer />
      <NewContentCarousel />
      <ToolsCard />
      <NotificationPrompt />
    </ScrollScreen>
  );
}
