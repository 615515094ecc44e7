import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  blockMember,
  type CommentPage,
  deleteItem,
  fetchBlockedMembers,
  fetchComments,
  fetchPost,
  fetchPostingStatus,
  type ItemReference,
  type Post,
  type PostComment,
  reportItem,
  type ReportReason,
  setLike,
  unblockMember,
} from '../api/community';
import {hasErrorCode} from '../api/errors';
import {
  communityKeys,
  evictAuthor,
  evictItem,
  findFeedPost,
  removeFeedPost,
  replaceFeedPost,
} from '../query/communityCache';
import {cursorPagination, selectPageItems} from '../query/pagination';

/** Copies the server's version of the post into the feed, or removes it if it is gone. */
async function syncFeedPost(
  client: QueryClient,
  postId: string,
  request: Promise<Post>,
): Promise<Post> {
  try {
    const post = await request;
    replaceFeedPost(client, post);
    return post;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      removeFeedPost(client, postId);
    }
    throw error;
  }
}

/** An item that is already gone is the outcome that a report or a deletion asks for. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

export function usePostQuery(postId: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: communityKeys.post(postId),
    queryFn: () => syncFeedPost(client, postId, fetchPost(postId)),
    initialData: () => findFeedPost(client, postId),
    staleTime: 0,
    gcTime: 0,
  });
}

function selectOldestFirst(data: InfiniteData<CommentPage>): PostComment[] {
  return selectPageItems(data).reverse();
}

/** The next page holds earlier comments. */
export function useCommentsQuery(postId: string) {
  return useInfiniteQuery({
    queryKey: communityKeys.comments(postId),
    queryFn: ({pageParam}) => fetchComments(postId, pageParam),
    ...cursorPagination,
    select: selectOldestFirst,
    staleTime: 0,
  });
}

export function usePostingStatusQuery() {
  return useQuery({
    queryKey: communityKeys.postingStatus,
    queryFn: fetchPostingStatus,
    meta: {persist: true},
  });
}

export function useSetLike(postId: string) {
  const client = useQueryClient();
  return useMutation({
    // Mutations with one scope run in order, so the last tap wins.
    scope: {id: `like:${postId}`},
    mutationFn: (isLiked: boolean) =>
      syncFeedPost(client, postId, setLike(postId, isLiked)),
    onSuccess: post =>
      client.setQueriesData({queryKey: communityKeys.post(postId)}, post),
  });
}

export function useDeleteItem(item: ItemReference) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => deleteItem(item).catch(ignoreNotFound),
    onSuccess: () => evictItem(client, item),
  });
}

export function useReportItem(item: ItemReference) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      reportItem(item, reason).catch(ignoreNotFound),
    onSuccess: () => evictItem(client, item),
  });
}

export function useBlockedMembersQuery() {
  return useQuery({
    queryKey: communityKeys.blockedMembers,
    queryFn: fetchBlockedMembers,
  });
}

export function useBlockMember() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: blockMember,
    onSuccess: (_, memberId) => {
      evictAuthor(client, memberId);
      client.invalidateQueries({queryKey: communityKeys.blockedMembers});
    },
  });
}

export function useUnblockMember() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: unblockMember,
    onSuccess: () => {
      client.invalidateQueries({queryKey: communityKeys.live});
      return client.invalidateQueries({queryKey: communityKeys.blockedMembers});
    },
  });
}
