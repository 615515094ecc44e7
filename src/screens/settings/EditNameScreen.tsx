import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DisplayNameField} from '../../components/DisplayNameField';
import {RequestError} from '../../components/RequestError';
import {Text} from '../../components/Text';
import {useAccountUpdateMutation} from '../../hooks/accountQueries';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {SettingsForm} from './components/SettingsForm';

export function EditNameScreen() {
  const {t} = useTranslation('settings');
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
        <DisplayNameField
          control={control}
          name="displayName"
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
