import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {validateDisplayName} from '../utils/accountRules';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

export function DisplayNameField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label' | 'validate'>,
) {
  const {t} = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.name')}
      hint={t('fields.nameHint')}
      validate={validateDisplayName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
