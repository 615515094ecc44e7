import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {STANCES} from '../../../components/progress/stances';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';
import {CheckPage} from './CheckPage';
import {CheckTimer} from './CheckTimer';
import {StanceDiagram} from './StanceDiagram';

const DURATION_SEC = 10;

interface StanceStepProps {
  stanceIndex: number;
  onAnswer(wasHeld: boolean): void;
}

export function StanceStep({stanceIndex, onAnswer}: StanceStepProps) {
  const {t} = useTranslation('progress');
  const [phase, setPhase] = useState<'instructions' | 'timer' | 'question'>(
    'instructions',
  );
  const stance = STANCES[stanceIndex];
  const title = t('check.stance.title', {number: stanceIndex + 1});

  if (phase === 'instructions') {
    return (
      <CheckPage
        key={phase}
        title={title}
        footer={
          <Button
            label={t('check.stance.start')}
            icon={Timer}
            onPress={() => setPhase('timer')}
          />
        }>
        <Card className="gap-2">
          <StanceDiagram stance={stance} />
          <Text role="heading" variant="subheading" className="pt-1">
            {t(`stances.${stance}.name`)}
          </Text>
          <Text>{t(`stances.${stance}.instruction`)}</Text>
        </Card>
        <NoticeBanner message={t('check.stance.safety')} />
        <Button
          variant="text"
          label={t('check.stance.decline')}
          onPress={() => onAnswer(false)}
        />
      </CheckPage>
    );
  }
  if (phase === 'timer') {
    return (
      <CheckPage
        key={phase}
        title={title}
        footer={
          <Button
            variant="outline"
            label={t('check.stance.stop')}
            onPress={() => onAnswer(false)}
          />
        }>
        <CheckTimer
          durationSec={DURATION_SEC}
          instruction={t('check.stance.timerInstruction')}
          onFinish={() => setPhase('question')}
        />
      </CheckPage>
    );
  }
  return (
    <CheckPage key={phase} title={title}>
      <Card className="gap-3">
        <StanceDiagram stance={stance} />
        <ScreenTitle variant="subheading">
          {t('check.stance.question')}
        </ScreenTitle>
        <Text color="textSecondary">{t('check.stance.questionHint')}</Text>
        <Button label={t('check.stance.held')} onPress={() => onAnswer(true)} />
        <Button
          variant="outline"
          label={t('check.stance.notHeld')}
          onPress={() => onAnswer(false)}
        />
      </Card>
    </CheckPage>
  );
}
