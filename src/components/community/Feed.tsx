import {useScrollToTop} from '@react-navigation/native';
import {type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {Post} from '../../api/community';
import {useContentContainerStyle} from '../../hooks/useContentContainerStyle';
import {useFeed} from '../../hooks/useFeed';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {useOutboxEntries} from '../../hooks/useOutbox';
import {Card} from '../Card';
import {loadNextPage} from '../NextPageButton';
import {QueryFallback} from '../QueryFallback';
import {SkeletonRows} from '../SkeletonRows';
import {StaleDataBanner} from '../StaleDataBanner';
import {FeedFooter} from './FeedFooter';
import {FeedNotices} from './FeedNotices';
import {NewPostsButton} from './NewPostsButton';
import {PostCard} from './PostCard';
import {QueuedPostCard} from './QueuedPostCard';

// On a phone, a change of height above the post being read leaves that post where it is.
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: 10};

interface FeedProps {
  header?: ReactNode;
  emptyState: ReactNode;
}

export function Feed({header, emptyState}: FeedProps) {
  const {t} = useTranslation('community');
  const feed = useFeed();
  const queuedEntries = useOutboxEntries('createPost');
  const refreshState = useManualRefresh(feed.refresh);
  const contentContainerStyle = useContentContainerStyle();
  const listRef = useRef<FlatList<Post>>(null);
  useScrollToTop(listRef);

  const newestEntryId = queuedEntries.at(-1)?.id;
  useEffect(() => {
    if (newestEntryId) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [newestEntryId]);

  function showNewPosts(): void {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    feed.showNewPosts();
  }

  // The server's copy can arrive before the outbox has removed its entry.
  const queuedIds = queuedEntries.map(entry => entry.payload.id);
  const posts = feed.posts?.filter(post => !queuedIds.includes(post.id));
  const isEmpty = posts?.length === 0 && queuedEntries.length === 0;

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        data={posts}
        keyExtractor={post => post.id}
        renderItem={({item}) => <PostCard post={item} />}
        initialNumToRender={5}
        onEndReached={() => loadNextPage(feed.paging)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={contentContainerStyle}
        {...refreshState}
        ListHeaderComponent={
          <View className="gap-3">
            {header}
            <StaleDataBanner
              query={feed.firstPageQuery}
              offlineMessage={t('feed.offline')}
            />
            <FeedNotices />
            {[...queuedEntries].reverse().map(entry => (
              <QueuedPostCard key={entry.id} entry={entry} />
            ))}
            {!posts && (
              <QueryFallback
                query={feed.firstPageQuery}
                errorTitle={t('feed.errorTitle')}
                skeleton={<SkeletonRows leading="avatar" />}
              />
            )}
            {isEmpty && <Card>{emptyState}</Card>}
          </View>
        }
        ListFooterComponent={
          posts?.length ? <FeedFooter paging={feed.paging} /> : null
        }
      />
      {feed.hasNewPosts && queuedEntries.every(entry => entry.errorCode) && (
        <NewPostsButton onPress={showNewPosts} />
      )}
    </View>
  );
}
