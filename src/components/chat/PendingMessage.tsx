import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NewMessage} from '../../api/chat';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOutbox} from '../../hooks/useOutbox';
import type {OutboxEntry} from '../../store/outbox/outboxSlice';
import {Button} from '../Button';
import {DiscardButton} from '../DiscardButton';
import {MessageBubble} from './MessageBubble';

export function PendingMessage({entry}: {entry: OutboxEntry<NewMessage>}) {
  const {t} = useTranslation();
  const {retry, discard} = useOutbox('sendMessage');
  const hasFailed = entry.errorCode !== null;
  useAnnouncement(hasFailed ? t('badges.notSent') : null);

  return (
    <View className="gap-2">
      <MessageBubble
        variant={hasFailed ? 'failed' : 'pending'}
        text={entry.payload.text}
        caption={t(hasFailed ? 'badges.notSent' : 'badges.sending')}
        captionIcon={hasFailed ? CircleAlert : Clock}
      />
      {hasFailed && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <DiscardButton onDiscard={() => discard(entry.id)} />
          <Button
            isSmall
            label={t('actions.retry')}
            onPress={() => retry(entry.id)}
          />
        </View>
      )}
    </View>
  );
}
