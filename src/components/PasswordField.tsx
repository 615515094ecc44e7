import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../themes/useTheme';
import {
  MIN_PASSWORD_LENGTH,
  validateCurrentPassword,
  validateNewPassword,
} from '../utils/accountRules';
import {Button} from './Button';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  FormTextFieldProps<Values>,
  'validate'
> {
  /** Checks the length, and has the password manager offer to create and save the password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const {t} = useTranslation('auth');
  const {isExtraLargeText} = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleLabel = t(isRevealed ? 'fields.hide' : 'fields.show');
  const toggleIcon = isRevealed ? EyeOff : Eye;
  return (
    <FormTextField
      validate={isNew ? validateNewPassword : validateCurrentPassword}
      hint={
        isNew
          ? t('fields.passwordHint', {minLength: MIN_PASSWORD_LENGTH})
          : undefined
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      accessory={
        <Button
          isSmall
          variant="text"
          icon={isExtraLargeText ? undefined : toggleIcon}
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
