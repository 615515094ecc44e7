import {useTranslation} from 'react-i18next';
import {useOutbox} from '../../hooks/useOutbox';
import type {QueuedComment} from '../../store/outbox/communityOperations';
import type {OutboxEntry} from '../../store/outbox/outboxSlice';
import {Button} from '../Button';
import {QueuedItemCard} from './QueuedItemCard';

export function QueuedCommentCard({
  entry,
}: {
  entry: OutboxEntry<QueuedComment>;
}) {
  const {t} = useTranslation();
  const outbox = useOutbox('createComment');
  return (
    <QueuedItemCard
      entry={entry}
      onDiscard={() => outbox.discard(entry.id)}
      recoveryActions={
        <Button
          isSmall
          label={t('actions.retry')}
          onPress={() => outbox.retry(entry.id)}
        />
      }
    />
  );
}
