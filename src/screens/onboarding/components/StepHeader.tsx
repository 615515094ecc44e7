import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {STEPS} from '../../../utils/questionnaire';

interface StepHeaderProps {
  stepIndex: number;
  onBack(): void;
}

export function StepHeader({stepIndex, onBack}: StepHeaderProps) {
  const {t} = useTranslation(['onboarding', 'common']);
  return (
    <View className="min-h-14 flex-row items-center gap-4 pb-2 pl-4 pr-5 pt-1">
      <IconButton
        icon={ArrowLeft}
        accessibilityLabel={t('common:actions.back')}
        onPress={onBack}
      />
      <View className="flex-1 gap-1.5">
        <Text variant="label" weight="medium" maxScale={1.4}>
          {t('progress', {number: stepIndex + 1, total: STEPS.length})}
        </Text>
        <View aria-hidden className="flex-row gap-1">
          {STEPS.map((step, index) => (
            <View
              key={step}
              className={`h-2 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
