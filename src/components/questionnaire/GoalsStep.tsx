import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import common from '../../i18n/locales/en/common.json';
import {type Answers, toggleValue} from '../../utils/questionnaire';
import {CheckboxRow} from '../CheckboxRow';
import type {StepProps} from './StepProps';

const GOALS = Object.keys(common.goals) as Answers['goals'];

export function GoalsStep({answers: {goals}, onChange}: StepProps) {
  const {t} = useTranslation();
  return (
    <View className="gap-2.5">
      {GOALS.map(goal => (
        <CheckboxRow
          key={goal}
          label={t(`goals.${goal}`)}
          isSelected={goals.includes(goal)}
          onPress={() => onChange({goals: toggleValue(goals, goal)})}
        />
      ))}
    </View>
  );
}
