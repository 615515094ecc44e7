import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Step} from '../../utils/questionnaire';
import {ScreenTitle} from '../ScreenTitle';
import {Text} from '../Text';
import {AgeStep} from './AgeStep';
import {AvailabilityStep} from './AvailabilityStep';
import {ConditionsStep} from './ConditionsStep';
import {GoalsStep} from './GoalsStep';
import {LevelStep} from './LevelStep';
import type {StepProps} from './StepProps';

const stepComponents: Record<Step, ComponentType<StepProps>> = {
  age: AgeStep,
  level: LevelStep,
  conditions: ConditionsStep,
  availability: AvailabilityStep,
  goals: GoalsStep,
};

export function QuestionnaireStep({
  step,
  ...stepProps
}: StepProps & {step: Step}) {
  const {t} = useTranslation('onboarding');
  const StepComponent = stepComponents[step];
  return (
    <>
      <View className="gap-2 px-1 pb-1 pt-2">
        <ScreenTitle variant="title">{t(`${step}.title`)}</ScreenTitle>
        <Text color="textSecondary">{t(`${step}.subtitle`)}</Text>
      </View>
      <StepComponent {...stepProps} />
    </>
  );
}
