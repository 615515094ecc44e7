import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {NavigationHeader} from '../../components/NavigationHeader';
import {NoticeBanner} from '../../components/NoticeBanner';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useAccountDeletionMutation} from '../../hooks/accountQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {ExplanationCard} from './components/ExplanationCard';

export function DeleteAccountScreen() {
  const {t} = useTranslation('settings');
  const deletion = useAccountDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="dangerOutline"
          label={t('deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <NoticeBanner
        tone="warning"
        title={t('deletion.storeTitle')}
        message={t('deletion.storeMessage')}
      />
      <ExplanationCard
        items={[
          {icon: LogOut, ...t('deletion.atOnce', {returnObjects: true})},
          {icon: Undo2, ...t('deletion.gracePeriod', {returnObjects: true})},
          {icon: Eraser, ...t('deletion.purge', {returnObjects: true})},
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isBusy={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}
