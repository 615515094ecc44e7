import {useRef} from 'react';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type TextInput, View} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {FieldError} from '../../components/FieldError';
import {DisplayNameField} from '../../components/DisplayNameField';
import {RequestError} from '../../components/RequestError';
import {useRegistrationMutation} from '../../hooks/authQueries';
import type {RootScreenProps} from '../../navigation/types';
import {getErrorMessage} from '../../utils/errorMessages';
import {openLegalPage} from '../../utils/legalPages';
import {AuthLayout} from './components/AuthLayout';
import {CredentialFields} from './components/CredentialFields';

export function RegistrationScreen({
  navigation,
}: RootScreenProps<'Registration'>) {
  const {t} = useTranslation('auth');
  const registration = useRegistrationMutation();
  const emailRef = useRef<TextInput>(null);
  const form = useForm<Schemas['Registration']>({
    defaultValues: {displayName: '', email: '', password: ''},
  });
  const {control, getValues, handleSubmit, setError} = form;
  const terms = useController({
    control,
    name: 'termsAccepted',
    rules: {required: t('errors.terms')},
  });

  function showEmailTakenError(error: Error) {
    if (hasErrorCode(error, 'email_taken')) {
      setError('email', {message: getErrorMessage(error)}, {shouldFocus: true});
    }
  }
  const submitForm = handleSubmit(values =>
    registration.mutate(values, {onError: showEmailTakenError}),
  );

  return (
    <AuthLayout
      title={t('registration.title')}
      subtitle={t('registration.subtitle')}
      alternative={{
        question: t('registration.existingMember'),
        button: (
          <Button
            variant="outline"
            label={t('signIn.action')}
            onPress={() =>
              navigation.replace('SignIn', {email: getValues('email')})
            }
          />
        ),
      }}>
      <DisplayNameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <FormProvider {...form}>
        <CredentialFields isNewAccount emailRef={emailRef} />
      </FormProvider>
      <View className="gap-1.5">
        <CheckboxRow
          label={t('registration.acceptTerms')}
          isSelected={Boolean(terms.field.value)}
          onPress={() => terms.field.onChange(!terms.field.value)}
        />
        <FieldError message={terms.fieldState.error?.message} />
        <View className="flex-row flex-wrap justify-center">
          <Button
            isSmall
            variant="text"
            label={t('legal.terms')}
            onPress={() => openLegalPage('terms')}
          />
          <Button
            isSmall
            variant="text"
            label={t('legal.privacy')}
            onPress={() => openLegalPage('privacy')}
          />
        </View>
      </View>
      {hasErrorCode(registration.error, 'too_many_requests') ? (
        <FieldError message={t('errors.tooManyRegistrations')} />
      ) : (
        <RequestError
          error={registration.error}
          ignoredCodes={['email_taken']}
        />
      )}
      <Button
        label={t('registration.action')}
        isBusy={registration.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
