import {type RefObject, useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {PasswordField} from '../../../components/PasswordField';
import {EmailField} from './EmailField';

interface CredentialFieldsProps {
  isNewAccount?: boolean;
  emailRef?: RefObject<TextInput | null>;
  /** Called by the password's return key, which otherwise closes the keyboard. */
  onSubmit?(): void;
}

/** The `email` and `password` fields of the enclosing FormProvider. */
export function CredentialFields({
  isNewAccount,
  emailRef,
  onSubmit,
}: CredentialFieldsProps) {
  const {t} = useTranslation('auth');
  const {control} = useFormContext<{email: string; password: string}>();
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <EmailField
        control={control}
        name="email"
        inputRef={emailRef}
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        isNew={isNewAccount}
        control={control}
        name="password"
        inputRef={passwordRef}
        label={t('fields.password')}
        returnKeyType={onSubmit ? 'go' : 'done'}
        onSubmitEditing={() => onSubmit?.()}
      />
    </>
  );
}
