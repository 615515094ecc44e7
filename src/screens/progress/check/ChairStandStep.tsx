import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FitnessCheck, ReferenceTable} from '../../../api/progress';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RadioGroup} from '../../../components/RadioGroup';
import {Text} from '../../../components/Text';
import {UnsavedChangesDialog} from '../../../components/UnsavedChangesDialog';
import {CheckPage} from './CheckPage';
import {CheckTimer} from './CheckTimer';
import {InstructionList} from './InstructionList';
import {StandCounter} from './StandCounter';

const DURATION_SEC = 30;
const DEFAULT_STAND_COUNT = 10;

interface ChairStandStepProps {
  check: FitnessCheck | undefined;
  onSave(standCount: number, referenceTable: ReferenceTable): void;
  onSkip(): void;
}

export function ChairStandStep({check, onSave, onSkip}: ChairStandStepProps) {
  const {t} = useTranslation('progress', {keyPrefix: 'check.chairStand'});
  const previousResult = check?.results
    .filter(result => result.kind === 'chair-stand')
    .pop();
  const [phase, setPhase] = useState<'instructions' | 'timer' | 'count'>(
    'instructions',
  );
  const [standCount, setStandCount] = useState(
    previousResult?.score ?? DEFAULT_STAND_COUNT,
  );
  const [referenceTable, setReferenceTable] = useState(
    previousResult?.referenceTable ?? null,
  );

  if (phase === 'instructions') {
    return (
      <CheckPage
        key={phase}
        title={t('title')}
        footer={
          <Button
            label={t('start')}
            icon={Timer}
            onPress={() => setPhase('timer')}
          />
        }>
        <InstructionList
          title={t('listTitle')}
          instructions={[t('sit'), t('arms'), t('stand'), t('count')]}
        />
        <Button variant="text" label={t('skip')} onPress={onSkip} />
      </CheckPage>
    );
  }
  if (phase === 'timer') {
    return (
      <CheckPage
        key={phase}
        title={t('title')}
        footer={
          <Button
            variant="dangerOutline"
            label={t('stop')}
            onPress={() => setPhase('instructions')}
          />
        }>
        <CheckTimer
          durationSec={DURATION_SEC}
          instruction={t('timerInstruction')}
          onFinish={() => setPhase('count')}
        />
      </CheckPage>
    );
  }
  return (
    <CheckPage
      key={phase}
      title={t('finishedTitle')}
      footer={
        <Button
          label={t('save')}
          onPress={() => onSave(standCount, referenceTable)}
        />
      }>
      <StandCounter standCount={standCount} onChange={setStandCount} />
      {check?.hasReferenceAge && (
        <Card className="gap-2.5">
          <Text role="heading" variant="subheading">
            {t('table.title')}
          </Text>
          <RadioGroup<ReferenceTable>
            accessibilityLabel={t('table.title')}
            options={[
              {value: 'women', label: t('table.women')},
              {value: 'men', label: t('table.men')},
              {value: null, label: t('table.none')},
            ]}
            value={referenceTable}
            onChange={setReferenceTable}
          />
        </Card>
      )}
      <UnsavedChangesDialog hasUnsavedChanges />
    </CheckPage>
  );
}
