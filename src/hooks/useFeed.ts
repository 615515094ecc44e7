import {useIsFocused} from '@react-navigation/native';
import {
  onlineManager,
  type QueryFunctionContext,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {fetchPosts, type PostPage} from '../api/community';
import {communityKeys} from '../query/communityCache';
import {applyFirstPage, hasUndisplayedPosts} from '../utils/feed';

async function fetchFirstPage({
  client,
  signal,
}: QueryFunctionContext): Promise<PostPage> {
  const firstPage = await fetchPosts(undefined, signal);
  client.setQueryData<PostPage>(communityKeys.displayedFeed, feed =>
    feed ? applyFirstPage(feed, firstPage) : firstPage,
  );
  return firstPage;
}

/**
 * The community feed. A live update costs one request, for the first page, and only while the
 * screen is focused. Its new posts wait until `showNewPosts` is called.
 */
export function useFeed() {
  const client = useQueryClient();
  const firstPageQuery = useQuery({
    queryKey: communityKeys.firstPage,
    queryFn: fetchFirstPage,
    enabled: useIsFocused(),
    // Every return to the screen checks for new posts.
    staleTime: 0,
    meta: {persist: true},
  });
  const firstPage = firstPageQuery.data;
  const {data: feed = firstPage} = useQuery<PostPage>({
    queryKey: communityKeys.displayedFeed,
    queryFn: skipToken,
  });

  const nextPageMutation = useMutation({
    mutationFn: (cursor: string) => fetchPosts(cursor),
    onSuccess: (page, cursor) =>
      client.setQueryData<PostPage>(
        communityKeys.displayedFeed,
        // A refresh during the request changes the cursor, and the page no longer follows on.
        (currentFeed = firstPage) =>
          currentFeed?.nextCursor === cursor
            ? {...page, items: [...currentFeed.items, ...page.items]}
            : currentFeed,
      ),
  });

  function fetchNextPage(): void {
    if (feed?.nextCursor && onlineManager.isOnline()) {
      nextPageMutation.mutate(feed.nextCursor);
    }
  }

  function showNewPosts(): void {
    client.setQueryData(
      communityKeys.displayedFeed,
      client.getQueryData(communityKeys.firstPage),
    );
    nextPageMutation.reset();
  }

  return {
    firstPageQuery,
    posts: feed?.items,
    hasNewPosts: !!feed && !!firstPage && hasUndisplayedPosts(feed, firstPage),
    paging: {
      error: nextPageMutation.error,
      hasNextPage: Boolean(feed?.nextCursor),
      isError: nextPageMutation.isError,
      isFetching: nextPageMutation.isPending,
      isFetchingNextPage: nextPageMutation.isPending,
      isFetchNextPageError: nextPageMutation.isError,
      fetchNextPage,
    },
    showNewPosts,
    async refresh(): Promise<void> {
      if ((await firstPageQuery.refetch()).isSuccess) {
        showNewPosts();
      }
    },
  };
}
