import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useRestoreMutation} from '../../hooks/purchaseQueries';
import {SettingsRow} from '../SettingsRow';
import {RestoreNotice} from './RestoreNotice';

export function RestoreRow() {
  const {t} = useTranslation('billing');
  const restoration = useRestoreMutation();

  function restore(): void {
    if (!restoration.isPending) {
      restoration.mutate();
    }
  }

  // The notice comes first because the row can be at the bottom edge of the screen.
  return (
    <>
      <RestoreNotice restoration={restoration} />
      <SettingsRow
        icon={RefreshCw}
        label={t('restore.action')}
        value={restoration.isPending ? t('restore.checking') : undefined}
        onPress={restore}
      />
    </>
  );
}
