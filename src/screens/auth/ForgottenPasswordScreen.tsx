import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RequestError} from '../../components/RequestError';
import {useResetCodeMutation} from '../../hooks/authQueries';
import type {RootScreenProps} from '../../navigation/types';
import {AuthLayout} from './components/AuthLayout';
import {EmailField} from './components/EmailField';

export function ForgottenPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgottenPassword'>) {
  const {t} = useTranslation('auth');
  const codeRequest = useResetCodeMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {email: route.params.email},
  });
  const submitForm = handleSubmit(({email}) =>
    codeRequest.mutate(email, {
      onSuccess: () =>
        navigation.navigate('ResetPassword', {email: email.trim()}),
    }),
  );

  return (
    <AuthLayout title={t('forgotten.title')} subtitle={t('forgotten.subtitle')}>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={codeRequest.error} />
      <Button
        label={t('forgotten.action')}
        isBusy={codeRequest.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
