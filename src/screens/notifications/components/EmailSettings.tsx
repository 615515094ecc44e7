import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {QueryFallback} from '../../../components/QueryFallback';
import {RequestError} from '../../../components/RequestError';
import {SkeletonRows} from '../../../components/SkeletonRows';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  useEmailPreferencesQuery,
  useSaveEmailPreferences,
} from '../../../hooks/emailPreferenceQueries';

export function EmailSettings() {
  const {t} = useTranslation('notifications');
  const preferencesQuery = useEmailPreferencesQuery();
  const saveMutation = useSaveEmailPreferences();
  const preferences = saveMutation.isPending
    ? saveMutation.variables
    : preferencesQuery.data;

  if (!preferences) {
    return (
      <QueryFallback
        isSection
        query={preferencesQuery}
        errorTitle={t('email.loadError')}
        skeleton={<SkeletonRows rowCount={1} leading="avatar" />}
      />
    );
  }
  return (
    <Card className="gap-2">
      <SwitchRow
        label={t('email.label')}
        description={t('email.description')}
        value={preferences.inactivityReminder}
        onValueChange={inactivityReminder =>
          saveMutation.mutate({inactivityReminder})
        }
      />
      <RequestError error={saveMutation.error} />
    </Card>
  );
}
