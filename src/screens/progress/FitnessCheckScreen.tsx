import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {FitnessTestResultInput} from '../../api/progress';
import {STANCES} from '../../components/progress/stances';
import {useProgressQuery} from '../../hooks/progressQueries';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useOutbox} from '../../hooks/useOutbox';
import type {RootScreenProps} from '../../navigation/types';
import {ChairStandStep} from './check/ChairStandStep';
import {SafetyStep} from './check/SafetyStep';
import {StanceStep} from './check/StanceStep';
import {SummaryStep} from './check/SummaryStep';

type Step = 'safety' | 'chairStand' | 'balance' | 'summary';

/** Each test's result goes to the outbox as soon as it is known. */
export function FitnessCheckScreen({
  navigation,
}: RootScreenProps<'FitnessCheck'>) {
  const check = useProgressQuery().data?.fitnessCheck;
  const results = useOutbox('saveFitnessTestResult');
  const [step, setStep] = useState<Step>('safety');
  const [standCount, setStandCount] = useState<number | null>(null);
  const [heldStanceCount, setHeldStanceCount] = useState(0);
  useKeepAwake(step !== 'summary');

  function saveResult(
    result: Omit<FitnessTestResultInput, 'id' | 'measuredAt'>,
  ): void {
    const measuredAt = new Date().toISOString();
    results.enqueue({...result, id: generateUuid(), measuredAt});
  }

  function recordStance(wasHeld: boolean): void {
    const score = heldStanceCount + (wasHeld ? 1 : 0);
    setHeldStanceCount(score);
    if (!wasHeld || score === STANCES.length) {
      saveResult({kind: 'balance', score});
      setStep('summary');
    }
  }

  switch (step) {
    case 'safety':
      return <SafetyStep onContinue={() => setStep('chairStand')} />;
    case 'chairStand':
      return (
        <ChairStandStep
          check={check}
          onSave={(score, referenceTable) => {
            saveResult({kind: 'chair-stand', score, referenceTable});
            setStandCount(score);
            setStep('balance');
          }}
          onSkip={() => setStep('balance')}
        />
      );
    case 'balance':
      return (
        <StanceStep
          key={heldStanceCount}
          stanceIndex={heldStanceCount}
          onAnswer={recordStance}
        />
      );
    case 'summary':
      return (
        <SummaryStep
          standCount={standCount}
          heldStanceCount={heldStanceCount}
          onShowProgress={() => navigation.popTo('Progress')}
        />
      );
  }
}
