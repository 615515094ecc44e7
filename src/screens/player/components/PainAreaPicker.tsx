import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PainArea} from '../../../api/sessionLogs';
import {Card} from '../../../components/Card';
import {ChoiceButton} from '../../../components/ChoiceButton';
import {Text} from '../../../components/Text';

const PAIN_AREAS: PainArea[] = [
  'back',
  'knee',
  'hip',
  'shoulder',
  'joints',
  'pelvic-floor',
  'other',
];

interface PainAreaPickerProps {
  painArea: PainArea | null | undefined;
  onChange(painArea: PainArea): void;
}

export function PainAreaPicker({painArea, onChange}: PainAreaPickerProps) {
  const {t} = useTranslation('player', {keyPrefix: 'rating.area'});
  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="subheading">
        {t('title')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('title')}
        className="flex-row flex-wrap gap-1.5">
        {PAIN_AREAS.map(area => (
          <ChoiceButton
            key={area}
            label={t(`names.${area}`)}
            isSelected={area === painArea}
            onPress={() => onChange(area)}
            className="max-w-full grow basis-auto px-4"
          />
        ))}
      </View>
    </Card>
  );
}
