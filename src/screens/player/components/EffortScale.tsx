import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ChoiceButton} from '../../../components/ChoiceButton';
import {RadioGroup} from '../../../components/RadioGroup';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

const EFFORTS = [1, 2, 3, 4, 5] as const;

interface EffortScaleProps {
  effort: number | null | undefined;
  onChange(effort: number): void;
}

export function EffortScale({effort, onChange}: EffortScaleProps) {
  const {t} = useTranslation('player', {keyPrefix: 'rating.effort'});
  const {isLargeText} = useTheme();
  const options = EFFORTS.map(value => ({
    value,
    label: t('option', {value, name: t(`names.${value}`)}),
  }));
  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="subheading">
        {t('title')}
      </Text>
      {isLargeText ? (
        <RadioGroup<number>
          accessibilityLabel={t('title')}
          options={options}
          value={effort}
          onChange={onChange}
        />
      ) : (
        <View
          role="radiogroup"
          aria-label={t('title')}
          className="flex-row gap-1.5">
          {options.map(({value, label}) => (
            <View key={value} className="flex-1 gap-1">
              <ChoiceButton
                label={String(value)}
                accessibilityLabel={label}
                isSelected={value === effort}
                onPress={() => onChange(value)}
              />
              <Text
                aria-hidden
                variant="label"
                weight={value === effort ? 'semibold' : 'regular'}
                color={value === effort ? 'primary' : 'textSecondary'}
                className="text-center">
                {t(`names.${value}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
