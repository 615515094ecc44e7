import Ban from 'lucide-react-native/icons/ban';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Author} from '../../../api/community';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useSuspendMember} from '../../../hooks/moderationQueries';
import {getErrorMessage} from '../../../utils/errorMessages';

export function SuspendButton({member}: {member: Author}) {
  const {t} = useTranslation('community');
  const mutation = useSuspendMember();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button
        isSmall
        variant="quiet"
        icon={Ban}
        label={t('suspend.action', {name: member.name})}
        onPress={() => setIsConfirming(true)}
        className="-mb-2"
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('suspend.title', {name: member.name})}
        message={t('suspend.message')}
        confirmLabel={t('suspend.confirm')}
        isBusy={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate(member.id, {onSuccess: closeDialog})}
        onCancel={closeDialog}
      />
    </>
  );
}
