import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, View} from 'react-native';
import {useMessagesQuery, useThreadQuery} from '../../hooks/chatQueries';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOutboxEntries} from '../../hooks/useOutbox';
import {useReadReceipts} from '../../hooks/useReadReceipts';
import {loadNextPage, NextPageButton} from '../NextPageButton';
import {OfflineBanner} from '../OfflineBanner';
import {QueryFallback} from '../QueryFallback';
import {StaleDataBanner} from '../StaleDataBanner';
import {DaySeparator} from './DaySeparator';
import {createMessageRows, type MessageRow} from './messageRows';
import {MessageSkeleton} from './MessageSkeleton';
import {PendingMessage} from './PendingMessage';
import {StoredMessage} from './StoredMessage';

const contentStyle = {
  flexGrow: 1,
  gap: 10,
  paddingHorizontal: 16,
  paddingVertical: 8,
};
// In an inverted list this keeps a short conversation at the top, and the notices at the bottom.
const noticesStyle = {flexGrow: 1};

interface MessageListProps {
  threadId: string;
  emptyState: ReactNode;
}

/** `children` are notices and actions that follow the newest message. */
export function MessageList({
  threadId,
  emptyState,
  children,
}: PropsWithChildren<MessageListProps>) {
  const {t} = useTranslation('chat');
  const isCoach = useCurrentUser().role === 'coach';
  const {data: thread} = useThreadQuery(threadId);
  const query = useMessagesQuery(threadId);
  const messages = query.data;
  const entries = useOutboxEntries('sendMessage');
  const rows = useMemo(
    () =>
      createMessageRows(
        messages ?? [],
        entries.filter(({payload}) => payload.threadId === threadId),
      ),
    [entries, messages, threadId],
  );
  useReadReceipts(messages?.find(({isFromCoach}) => isFromCoach !== isCoach));

  const listRef = useRef<FlatList<MessageRow>>(null);
  const newestPendingId = rows[0]?.kind === 'pending' ? rows[0].id : null;
  useEffect(() => {
    if (newestPendingId) {
      listRef.current?.scrollToOffset({offset: 0});
    }
  }, [newestPendingId]);

  function renderRow({item: row}: {item: MessageRow}) {
    return (
      <View>
        {row.isFirstOfDay && <DaySeparator time={row.time} />}
        {row.kind === 'pending' ? (
          <PendingMessage entry={row.entry} />
        ) : (
          <StoredMessage
            message={row.message}
            isOutgoing={row.message.isFromCoach === isCoach}
            isAwaitingReply={
              !isCoach &&
              row.message === messages?.[0] &&
              thread?.awaitingCoach === true
            }
          />
        )}
      </View>
    );
  }

  const notices = (
    <View className="grow justify-end gap-2 pt-1">
      {children}
      {messages ? (
        <StaleDataBanner query={query} offlineMessage={t('offline')} />
      ) : (
        rows.length > 0 && <OfflineBanner message={t('offline')} />
      )}
    </View>
  );

  if (rows.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled">
        {messages ? (
          emptyState
        ) : (
          <QueryFallback
            query={query}
            errorTitle={t('loadError')}
            skeleton={<MessageSkeleton />}
          />
        )}
        {notices}
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={notices}
      ListHeaderComponentStyle={noticesStyle}
      ListFooterComponent={
        <NextPageButton query={query} label={t('showEarlier')} />
      }
    />
  );
}
