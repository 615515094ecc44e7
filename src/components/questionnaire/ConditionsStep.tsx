import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../themes/useTheme';
import {CONTRAINDICATIONS} from '../../utils/content';
import {type Condition, toggleCondition} from '../../utils/questionnaire';
import {CheckboxRow} from '../CheckboxRow';
import {NoticeBanner} from '../NoticeBanner';
import {ScrollIntoView} from '../ScrollIntoView';
import {HeartQuestion} from './HeartQuestion';
import type {StepProps} from './StepProps';

const CONDITIONS: Condition[] = [...CONTRAINDICATIONS, 'none'];

export function ConditionsStep({answers, onChange}: StepProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {CONDITIONS.map(condition => (
          <View
            key={condition}
            className={isLargeText ? 'w-full' : 'grow basis-2/5'}>
            <CheckboxRow
              label={t(`conditions.${condition}`)}
              isSelected={answers.conditions.includes(condition)}
              onPress={() =>
                onChange({
                  conditions: toggleCondition(answers.conditions, condition),
                })
              }
              className="grow"
            />
          </View>
        ))}
      </View>
      {answers.conditions.includes('heart') && (
        <ScrollIntoView isEnabled={!answers.medicalClearance}>
          <HeartQuestion answers={answers} onChange={onChange} />
        </ScrollIntoView>
      )}
      <NoticeBanner message={t('healthNotice')} />
    </>
  );
}
