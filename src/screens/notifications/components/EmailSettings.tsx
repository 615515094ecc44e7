import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {QueryFallback} from '../../../components/QueryFallback';
import {SkeletonRows} from '../../../components/SkeletonRows';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  useEmailPreferencesQuery,
  useSaveEmailPreferences,
} from '../../../hooks/emailPreferenceQueries';
import {showErrorToast} from '../../../utils/toast';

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
        query={preferencesQuery}
        errorTitle={t('email.loadError')}
        skeleton={<SkeletonRows rowCount={1} leading="avatar" />}
      />
    );
  }
  return (
    <Card>
      <SwitchRow
        label={t('email.label')}
        description={t('email.description')}
        value={preferences.inactivityReminder}
        onValueChange={inactivityReminder =>
          saveMutation.mutate({inactivityReminder}, {onError: showErrorToast})
        }
      />
    </Card>
  );
}
