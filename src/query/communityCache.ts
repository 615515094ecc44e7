import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {
  CommentPage,
  ItemReference,
  Post,
  PostComment,
  PostingStatus,
  PostPage,
} from '../api/community';

export const communityKeys = {
  live: ['feed'],
  /** The newest page. It is the only one that live updates refetch and the phone stores. */
  firstPage: ['feed', 'firstPage'],
  /** The pages on screen, joined. This module writes it; nothing refetches it. */
  displayedFeed: ['displayedFeed'],
  post: (postId: string) => ['feed', 'post', postId],
  allComments: ['feed', 'comments'],
  comments: (postId: string) => ['feed', 'comments', postId],
  postingStatus: ['postingStatus'],
  blockedMembers: ['blockedMembers'],
} as const;

function updateFeedPosts(
  client: QueryClient,
  update: (posts: Post[]) => Post[],
): void {
  for (const key of [communityKeys.firstPage, communityKeys.displayedFeed]) {
    client.setQueryData<PostPage>(
      key,
      page => page && {...page, items: update(page.items)},
    );
  }
}

function removeComments(
  client: QueryClient,
  isRemoved: (comment: PostComment) => boolean,
): void {
  client.setQueriesData<InfiniteData<CommentPage>>(
    {queryKey: communityKeys.allComments},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.filter(comment => !isRemoved(comment)),
        })),
      },
  );
}

export function findFeedPost(
  client: QueryClient,
  postId: string,
): Post | undefined {
  const feed =
    client.getQueryData<PostPage>(communityKeys.displayedFeed) ??
    client.getQueryData<PostPage>(communityKeys.firstPage);
  return feed?.items.find(post => post.id === postId);
}

export function replaceFeedPost(client: QueryClient, newPost: Post): void {
  updateFeedPosts(client, posts =>
    posts.map(post => (post.id === newPost.id ? newPost : post)),
  );
}

export function removeFeedPost(client: QueryClient, postId: string): void {
  updateFeedPosts(client, posts => posts.filter(post => post.id !== postId));
}

export function addOwnPost(client: QueryClient, newPost: Post): void {
  updateFeedPosts(client, posts => [
    newPost,
    ...posts.filter(post => post.id !== newPost.id),
  ]);
  client.setQueryData<PostingStatus>(
    communityKeys.postingStatus,
    status => status && {...status, hasPosted: true},
  );
  client.invalidateQueries({queryKey: communityKeys.firstPage});
}

export function addOwnComment(
  client: QueryClient,
  postId: string,
  comment: PostComment,
): void {
  removeComments(client, ({id}) => id === comment.id);
  client.setQueryData<InfiniteData<CommentPage>>(
    communityKeys.comments(postId),
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? {...page, items: [comment, ...page.items]} : page,
        ),
      },
  );
  client.invalidateQueries({queryKey: communityKeys.live});
}

export function evictItem(client: QueryClient, item: ItemReference): void {
  if (item.kind === 'post') {
    removeFeedPost(client, item.id);
  } else {
    removeComments(client, ({id}) => id === item.id);
  }
  client.invalidateQueries({queryKey: communityKeys.live});
}

export function evictAuthor(client: QueryClient, authorId: string): void {
  updateFeedPosts(client, posts =>
    posts
      .filter(post => post.author?.id !== authorId)
      .map(post =>
        post.latestComment?.author?.id === authorId
          ? {...post, latestComment: null}
          : post,
      ),
  );
  removeComments(client, comment => comment.author?.id === authorId);
  client.invalidateQueries({queryKey: communityKeys.live});
}
