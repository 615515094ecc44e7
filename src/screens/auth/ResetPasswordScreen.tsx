import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {PasswordField} from '../../components/PasswordField';
import {RequestError} from '../../components/RequestError';
import {
  usePasswordResetMutation,
  useResetCodeMutation,
} from '../../hooks/authQueries';
import type {RootScreenProps} from '../../navigation/types';
import {
  removeNonDigits,
  RESET_CODE_LENGTH,
  validateResetCode,
} from '../../utils/accountRules';
import {getErrorMessage} from '../../utils/errorMessages';
import {showErrorToast, showToast} from '../../utils/toast';
import {AuthLayout} from './components/AuthLayout';
import {KeepAccountDialog} from './components/KeepAccountDialog';

export function ResetPasswordScreen({route}: RootScreenProps<'ResetPassword'>) {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const passwordReset = usePasswordResetMutation();
  const codeRequest = useResetCodeMutation();
  const passwordRef = useRef<TextInput>(null);
  const {control, getValues, handleSubmit, setError} = useForm({
    defaultValues: {code: '', password: ''},
  });

  function showInvalidCodeError(error: Error) {
    if (hasErrorCode(error, 'invalid_reset_code')) {
      setError('code', {message: getErrorMessage(error)}, {shouldFocus: true});
    }
  }

  function resetPassword({cancelDeletion}: {cancelDeletion: boolean}) {
    const {code, password} = getValues();
    passwordReset.mutate(
      {email, code: removeNonDigits(code), password, cancelDeletion},
      {onError: showInvalidCodeError},
    );
  }

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess: () => showToast(t('reset.resent')),
      onError: showErrorToast,
    });
  }

  const submitForm = handleSubmit(() => resetPassword({cancelDeletion: false}));

  return (
    <AuthLayout
      title={t('reset.title')}
      subtitle={t('reset.subtitle', {email})}
      alternative={{
        question: t('reset.noEmail'),
        button: (
          <Button
            variant="outline"
            label={t('reset.resend')}
            isBusy={codeRequest.isPending}
            onPress={resendCode}
          />
        ),
      }}>
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code', {length: RESET_CODE_LENGTH})}
        validate={validateResetCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        inputRef={passwordRef}
        label={t('fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError
        error={passwordReset.error}
        ignoredCodes={['deletion_pending', 'invalid_reset_code']}
      />
      <Button
        label={t('reset.action')}
        isBusy={passwordReset.isPending}
        onPress={submitForm}
      />
      <KeepAccountDialog
        isVisible={hasErrorCode(passwordReset.error, 'deletion_pending')}
        onKeep={() => resetPassword({cancelDeletion: true})}
        onCancel={passwordReset.reset}
      />
    </AuthLayout>
  );
}
