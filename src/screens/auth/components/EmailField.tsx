import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../components/FormTextField';
import {validateEmail} from '../../../utils/accountRules';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label' | 'validate'>,
) {
  const {t} = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      validate={validateEmail}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is username.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
