import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import {Button} from '../../components/Button';
import {RequestError} from '../../components/RequestError';
import {useSignInMutation} from '../../hooks/authQueries';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/store';
import {AuthLayout} from './components/AuthLayout';
import {CredentialFields} from './components/CredentialFields';
import {KeepAccountDialog} from './components/KeepAccountDialog';

export function SignInScreen({navigation, route}: RootScreenProps<'SignIn'>) {
  const {t} = useTranslation('auth');
  const hasUnsentWrites = useAppSelector(state => state.outbox.length > 0);
  const signIn = useSignInMutation();
  const form = useForm({
    defaultValues: {email: route.params?.email ?? '', password: ''},
  });
  const {getValues, handleSubmit} = form;
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  return (
    <AuthLayout
      title={t('signIn.title')}
      subtitle={t(
        hasUnsentWrites ? 'signIn.subtitleUnsent' : 'signIn.subtitle',
      )}
      alternative={{
        question: t('signIn.newMember'),
        button: (
          <Button
            variant="outline"
            label={t('createAccount')}
            onPress={() => navigation.replace('Registration')}
          />
        ),
      }}>
      <FormProvider {...form}>
        <CredentialFields onSubmit={submitForm} />
      </FormProvider>
      <RequestError error={signIn.error} ignoredCodes={['deletion_pending']} />
      <Button
        label={t('signIn.action')}
        isBusy={signIn.isPending}
        onPress={submitForm}
      />
      <Button
        variant="text"
        label={t('signIn.forgotten')}
        className="-mt-2"
        onPress={() =>
          navigation.navigate('ForgottenPassword', {email: getValues('email')})
        }
      />
      <KeepAccountDialog
        isVisible={hasErrorCode(signIn.error, 'deletion_pending')}
        onKeep={() => signIn.mutate({...getValues(), cancelDeletion: true})}
        onCancel={signIn.reset}
      />
    </AuthLayout>
  );
}
