import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import type {OutboxEntry} from '../../../store/outbox/outboxSlice';
import {getErrorCodeMessage} from '../../../utils/errorMessages';
import {useOwnAuthor} from '../useAuthorName';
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
  const {t} = useTranslation(['community', 'common']);
  const author = useOwnAuthor();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card
      className="gap-2.5"
      outlineColor={entry.errorCode ? 'danger' : undefined}>
      <ItemHeader author={author} createdAt={entry.createdAt}>
        {entry.errorCode ? (
          <Badge
            label={t('common:badges.notSent')}
            tone="danger"
            icon={CircleAlert}
          />
        ) : (
          <Badge
            label={t('common:badges.sending')}
            tone="warning"
            icon={Clock}
          />
        )}
      </ItemHeader>
      <Text selectable>{entry.payload.text}</Text>
      {children}
      {entry.errorCode && (
        <>
          <FieldError message={getErrorCodeMessage(entry.errorCode)} />
          {recoveryActions}
          <Button
            isSmall
            variant="text"
            label={t('common:actions.delete')}
            onPress={() => setIsConfirming(true)}
          />
          <ConfirmDialog
            isVisible={isConfirming}
            isDestructive
            title={t('failed.discardTitle')}
            message={t('failed.discardMessage')}
            confirmLabel={t('common:actions.delete')}
            onConfirm={onDiscard}
            onCancel={() => setIsConfirming(false)}
          />
        </>
      )}
    </Card>
  );
}
