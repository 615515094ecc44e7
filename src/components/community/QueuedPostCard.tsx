import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePostOutbox} from '../../hooks/usePostOutbox';
import type {QueuedPost} from '../../store/outbox/communityOperations';
import type {OutboxEntry} from '../../store/outbox/outboxSlice';
import {Button} from '../Button';
import {QueuedItemCard} from './QueuedItemCard';
import {QueuedPhoto} from './QueuedPhoto';

export function QueuedPostCard({entry}: {entry: OutboxEntry<QueuedPost>}) {
  const {t} = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const outbox = usePostOutbox();
  const {text, photo} = entry.payload;
  const isPhotoRefused = Boolean(entry.errorCode?.startsWith('image_'));

  function postWithoutPhoto(): void {
    outbox.enqueue(text, null);
    outbox.discard(entry);
  }

  return (
    <QueuedItemCard
      entry={entry}
      onDiscard={() => outbox.discard(entry)}
      recoveryActions={
        isPhotoRefused ? (
          <>
            <Button
              isSmall
              label={t('failed.postWithoutPhoto')}
              onPress={postWithoutPhoto}
            />
            <Button
              isSmall
              variant="outline"
              label={t('failed.chooseAnotherPhoto')}
              onPress={() =>
                navigation.navigate('NewPost', {failedEntryId: entry.id})
              }
            />
          </>
        ) : (
          <Button
            isSmall
            label={t('common:actions.retry')}
            onPress={() => outbox.retry(entry.id)}
          />
        )
      }>
      {photo && !isPhotoRefused && <QueuedPhoto photo={photo} />}
    </QueuedItemCard>
  );
}
