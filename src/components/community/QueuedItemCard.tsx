import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnAuthor} from '../../hooks/useAuthorName';
import type {OutboxEntry} from '../../store/outbox/outboxSlice';
import {getErrorCodeMessage} from '../../utils/errorMessages';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {DiscardButton} from '../DiscardButton';
import {FieldError} from '../FieldError';
import {Text} from '../Text';
import {ItemHeader} from './ItemHeader';

interface QueuedItemCardProps {
  entry: OutboxEntry<{text: string}>;
  /** The buttons that can get a refused entry sent. */
  recoveryActions: ReactNode;
  onDiscard(): void;
}

/** A post or comment in the outbox. `children` follows its text. */
export function QueuedItemCard({
  entry,
  recoveryActions,
  onDiscard,
  children,
}: PropsWithChildren<QueuedItemCardProps>) {
  const {t} = useTranslation();
  const author = useOwnAuthor();
  return (
    <Card
      className="gap-2.5"
      outlineColor={entry.errorCode ? 'danger' : undefined}>
      <ItemHeader author={author} createdAt={entry.createdAt}>
        {entry.errorCode ? (
          <Badge label={t('badges.notSent')} tone="danger" icon={CircleAlert} />
        ) : (
          <Badge label={t('badges.sending')} tone="warning" icon={Clock} />
        )}
      </ItemHeader>
      <Text selectable>{entry.payload.text}</Text>
      {children}
      {entry.errorCode && (
        <>
          <FieldError message={getErrorCodeMessage(entry.errorCode)} />
          {recoveryActions}
          <DiscardButton onDiscard={onDiscard} />
        </>
      )}
    </Card>
  );
}
