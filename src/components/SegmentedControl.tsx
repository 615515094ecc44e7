import {Pressable, View} from 'react-native';
import {useTheme} from '../themes/useTheme';
import {RadioGroup, type RadioGroupProps} from './RadioGroup';
import {Text} from './Text';

/** Becomes stacked choices at large text. */
export function SegmentedControl<Value>(props: RadioGroupProps<Value>) {
  const {isLargeText} = useTheme();
  if (isLargeText) {
    return <RadioGroup {...props} />;
  }
  return (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      className="flex-row rounded-field bg-surface-muted p-1">
      {props.options.map(({value, label}) => {
        const isSelected = value === props.value;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            className={`min-h-12 grow items-center justify-center rounded-thumbnail px-2 ${isSelected ? 'bg-primary active:bg-primary-pressed' : 'active:bg-border'}`}>
            <Text
              variant="label"
              weight="medium"
              color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
