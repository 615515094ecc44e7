import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/FormTextField';
import {RequestError} from '../../components/RequestError';
import {Text} from '../../components/Text';
import {useAccountUpdateMutation} from '../../hooks/accountQueries';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {validateDisplayName} from '../../utils/accountRules';
import {SettingsForm} from './components/SettingsForm';

export function EditNameScreen() {
  const {t} = useTranslation(['settings', 'auth']);
  const {displayName, email} = useCurrentUser();
  const accountUpdate = useAccountUpdateMutation();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {displayName},
  });
  const submitForm = handleSubmit(changes => accountUpdate.mutate(changes));

  return (
    <SettingsForm
      title={t('name.title')}
      successMessage={t('name.saved')}
      mutation={accountUpdate}
      isChanged={formState.isDirty}
      errors={<RequestError error={accountUpdate.error} />}
      onSubmit={submitForm}>
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth:fields.name')}
          hint={t('auth:fields.nameHint')}
          validate={validateDisplayName}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Text variant="label" color="textSecondary" className="px-1">
        {t('name.email', {email})}
      </Text>
    </SettingsForm>
  );
}
