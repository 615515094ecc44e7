import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Message} from '../../api/chat';
import {formatTimeOfDay, joinDetails} from '../../utils/format';
import {getFirstName} from '../../utils/text';
import {MessageBubble} from './MessageBubble';

interface StoredMessageProps {
  message: Message;
  /** Whether the message is from the reader's side: the member, or any coach. */
  isOutgoing: boolean;
  isAwaitingReply: boolean;
}

export const StoredMessage = memo(function StoredMessageView({
  message,
  isOutgoing,
  isAwaitingReply,
}: StoredMessageProps) {
  const {t} = useTranslation(['chat', 'common']);
  const time = formatTimeOfDay(message.sentAt);
  const name = message.senderName && getFirstName(message.senderName);

  if (!isOutgoing) {
    const coachLabel = name ? t('coachName', {name}) : t('formerCoach');
    const memberLabel = name ?? t('common:formerMember');
    return (
      <MessageBubble
        variant="received"
        text={message.text}
        caption={joinDetails(
          message.isFromCoach ? coachLabel : memberLabel,
          time,
        )}
      />
    );
  }
  const status = t(message.readAt ? 'status.read' : 'status.delivered');
  return (
    <MessageBubble
      variant="sent"
      text={message.text}
      captionIcon={message.readAt ? CheckCheck : Check}
      caption={joinDetails(
        message.isFromCoach && name,
        time,
        isAwaitingReply ? t('status.awaitingReply', {status}) : status,
      )}
    />
  );
});
