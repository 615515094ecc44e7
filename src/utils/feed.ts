import type {PostPage} from '../api/community';

/** The page holds every visible post created after this time, up to when it was fetched. */
function getStartTime({items, nextCursor}: PostPage): string {
  return nextCursor && items.length ? items[items.length - 1].createdAt : '';
}

/** Updates or drops the displayed posts that `firstPage` covers. It adds none, so none moves down. */
export function applyFirstPage(feed: PostPage, firstPage: PostPage): PostPage {
  const postsById = new Map(firstPage.items.map(post => [post.id, post]));
  const startTime = getStartTime(firstPage);
  const items = feed.items.flatMap(
    post => postsById.get(post.id) ?? (post.createdAt > startTime ? [] : post),
  );
  return items.length ? {...feed, items} : firstPage;
}

export function hasUndisplayedPosts(
  feed: PostPage,
  firstPage: PostPage,
): boolean {
  const displayedIds = new Set(feed.items.map(post => post.id));
  const startTime = getStartTime(feed);
  return firstPage.items.some(
    post => post.createdAt > startTime && !displayedIds.has(post.id),
  );
}
