import {FitnessCheckCard} from '../../../components/progress/FitnessCheckCard';
import {useProgressQuery} from '../../../hooks/progressQueries';

/** Home's card, which appears while a check is due. */
export function FitnessCheckOffer() {
  const check = useProgressQuery().data?.fitnessCheck;
  return check && <FitnessCheckCard check={check} isShownOnlyWhenDue />;
}
