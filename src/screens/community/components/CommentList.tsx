import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {Post, PostComment} from '../../../api/community';
import {ItemCard} from '../../../components/community/ItemCard';
import {PostCard} from '../../../components/community/PostCard';
import {QueuedCommentCard} from '../../../components/community/QueuedCommentCard';
import {NextPageButton} from '../../../components/NextPageButton';
import {
  QueryFallback,
  type QueryStatus,
} from '../../../components/QueryFallback';
import {SkeletonRows} from '../../../components/SkeletonRows';
import {StaleDataBanner} from '../../../components/StaleDataBanner';
import {Text} from '../../../components/Text';
import {useCommentsQuery} from '../../../hooks/communityQueries';
import {useContentContainerStyle} from '../../../hooks/useContentContainerStyle';
import {useManualRefresh} from '../../../hooks/useManualRefresh';
import {useOutboxEntries} from '../../../hooks/useOutbox';

interface CommentListProps {
  post: Post;
  postQuery: QueryStatus;
}

/** The post, followed by its comments from the oldest to those still in the outbox. */
export function CommentList({post, postQuery}: CommentListProps) {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const query = useCommentsQuery(post.id);
  const queuedEntries = useOutboxEntries('createComment').filter(
    entry => entry.payload.postId === post.id,
  );
  const refreshState = useManualRefresh(() =>
    Promise.all([postQuery.refetch(), query.refetch()]),
  );
  const contentContainerStyle = useContentContainerStyle({
    gap: 10,
    hasFooter: true,
  });
  const listRef = useRef<FlatList<PostComment>>(null);

  const queuedIds = queuedEntries.map(entry => entry.payload.id);
  const comments = query.data?.filter(({id}) => !queuedIds.includes(id));

  // The list follows a comment that is being sent, until the user scrolls.
  const sendingEntryId = queuedEntries
    .filter(entry => !entry.errorCode)
    .at(-1)?.id;
  const entryIdAtLastDrag = useRef<string>(undefined);

  function revealQueuedComment(_width: number, height: number): void {
    if (sendingEntryId && sendingEntryId !== entryIdAtLastDrag.current) {
      listRef.current?.scrollToOffset({offset: height, animated: false});
    }
  }

  // It follows a comment that is being sent, to say why that comment is waiting.
  const staleDataBanner = (
    <StaleDataBanner query={postQuery} offlineMessage={t('comments.offline')} />
  );

  return (
    <FlatList
      ref={listRef}
      data={comments}
      keyExtractor={comment => comment.id}
      renderItem={({item}) => <ItemCard kind="comment" item={item} />}
      onContentSizeChange={revealQueuedComment}
      onScrollBeginDrag={() => {
        entryIdAtLastDrag.current = sendingEntryId;
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentContainerStyle}
      {...refreshState}
      ListHeaderComponent={
        <View className="gap-3">
          {!sendingEntryId && staleDataBanner}
          <PostCard isOpen post={post} onRemoved={navigation.goBack} />
          <Text variant="heading" className="px-1 pt-1">
            {t('comments.title')}
          </Text>
          {!comments && (
            <QueryFallback
              isSection
              query={query}
              errorTitle={t('comments.errorTitle')}
              skeleton={<SkeletonRows leading="avatar" rowCount={2} />}
            />
          )}
          {comments?.length === 0 && queuedEntries.length === 0 && (
            <Text color="textSecondary" className="px-1">
              {t('comments.empty')}
            </Text>
          )}
          <NextPageButton query={query} label={t('comments.showEarlier')} />
        </View>
      }
      ListFooterComponent={
        <View className="gap-2.5">
          {queuedEntries.map(entry => (
            <QueuedCommentCard key={entry.id} entry={entry} />
          ))}
          {sendingEntryId && staleDataBanner}
        </View>
      }
    />
  );
}
