import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useMessagesQuery} from '../../../hooks/chatQueries';
import {useDismissMessages} from '../../../hooks/coachQueries';
import {showErrorToast} from '../../../utils/toast';

/** Takes the thread out of the inbox, unless a message arrives that the coach has not seen. */
export function DismissButton({threadId}: {threadId: string}) {
  const {t} = useTranslation('coach');
  const lastMessage = useMessagesQuery(threadId).data?.[0];
  const {mutate: dismissMessages, isPending} = useDismissMessages();
  if (!lastMessage) {
    return null;
  }
  return (
    <Button
      isSmall
      variant="outline"
      className="self-center"
      icon={Check}
      label={t('thread.dismiss')}
      isBusy={isPending}
      onPress={() => dismissMessages(lastMessage, {onError: showErrorToast})}
    />
  );
}
