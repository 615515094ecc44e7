import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ChoiceButton} from '../../../components/ChoiceButton';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';

const PAIN_BANDS = [
  {name: 'none', values: [0]},
  {name: 'mild', values: [1, 2, 3]},
  {name: 'moderate', values: [4, 5, 6]},
  {name: 'severe', values: [7, 8, 9, 10]},
] as const;

interface PainScaleProps {
  title: string;
  pain: number | null | undefined;
  onChange(pain: number): void;
}

export function PainScale({title, pain, onChange}: PainScaleProps) {
  const {t} = useTranslation('player', {keyPrefix: 'rating.pain'});
  const {isLargeText} = useTheme();
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {typeof pain === 'number' && (
          <Text variant="bodyStrong" color="primary">
            {t('value', {value: pain})}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={title} className="gap-1.5">
        {PAIN_BANDS.map(({name, values}) => {
          const isSelected = values.some(value => value === pain);
          return (
            <View
              key={name}
              className={isLargeText ? 'gap-1' : 'flex-row items-center'}>
              <Text
                aria-hidden
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'primary' : 'textSecondary'}
                className={isLargeText ? '' : 'w-[84px]'}>
                {t(`bands.${name}`)}
              </Text>
              <View
                className={`flex-row gap-1.5 ${isLargeText ? '' : 'flex-1'}`}>
                {values.map(value => (
                  <ChoiceButton
                    key={value}
                    label={String(value)}
                    accessibilityLabel={t('option', {
                      value,
                      name: t(`bands.${name}`),
                    })}
                    isSelected={value === pain}
                    onPress={() => onChange(value)}
                    className="flex-1"
                  />
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
