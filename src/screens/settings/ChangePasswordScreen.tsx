import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import {Card} from '../../components/Card';
import {NoticeBanner} from '../../components/NoticeBanner';
import {PasswordField} from '../../components/PasswordField';
import {RequestError} from '../../components/RequestError';
import {usePasswordChangeMutation} from '../../hooks/accountQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {SettingsForm} from './components/SettingsForm';

export function ChangePasswordScreen() {
  const {t} = useTranslation(['settings', 'auth']);
  const passwordChange = usePasswordChangeMutation();
  const newPasswordRef = useRef<TextInput>(null);
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {currentPassword: '', newPassword: ''},
  });

  function showIncorrectPasswordError(error: Error) {
    if (hasErrorCode(error, 'incorrect_password')) {
      setError(
        'currentPassword',
        {message: getErrorMessage(error)},
        {shouldFocus: true},
      );
    }
  }
  const submitForm = handleSubmit(passwords =>
    passwordChange.mutate(passwords, {onError: showIncorrectPasswordError}),
  );

  return (
    <SettingsForm
      title={t('password.title')}
      successMessage={t('password.saved')}
      mutation={passwordChange}
      isChanged={formState.isDirty}
      errors={
        <RequestError
          error={passwordChange.error}
          ignoredCodes={['incorrect_password']}
        />
      }
      onSubmit={submitForm}>
      <Card className="gap-4">
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('auth:fields.currentPassword')}
          returnKeyType="next"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          inputRef={newPasswordRef}
          label={t('auth:fields.newPassword')}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <NoticeBanner message={t('password.otherDevices')} />
    </SettingsForm>
  );
}
