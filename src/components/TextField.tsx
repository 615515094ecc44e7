import {type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {getTextStyle} from '../themes/typography';
import {useTheme} from '../themes/useTheme';
import {FieldError} from './FieldError';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** A pill without a visible label, for search and message fields. */
  isPill?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconComponent;
  /** A control inside the field, at its end. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isPill = false,
  hint,
  error,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors, isDark, textScale} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {fontFamily, fontSize} = getTextStyle('body', textScale);
  const idleBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderWidth = error || isFocused ? 2.5 : 1.5;

  return (
    <View className="gap-1.5">
      {!isPill && <Text variant="bodyStrong">{label}</Text>}
      {hint && (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      )}
      <View
        className={`min-h-14 flex-row items-center gap-2.5 bg-surface ${isPill ? 'rounded-[28px]' : 'rounded-field'}`}
        style={{
          borderWidth,
          borderColor: error ? colors.danger : idleBorderColor,
          // Padding absorbs the change of border width, so that the text does not move.
          paddingLeft: 17 - borderWidth,
          paddingRight: (accessory ? 4 : 17) - borderWidth,
        }}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-h-12 min-w-0 flex-1 px-0 py-3"
          style={[
            {
              fontFamily,
              fontSize,
              color: colors.textPrimary,
              outlineWidth: 0,
              outlineStyle: 'solid',
            },
            style,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}
