import {apiClient} from './client';
import type {Schemas} from './types';

export type Author = Schemas['Author'];
export type Post = Schemas['Post'];
export type PostPage = Schemas['PostPage'];
export type PostPhoto = Schemas['Photo'];
export type PostComment = Schemas['Comment'];
export type CommentPage = Schemas['CommentPage'];
export type PostingStatus = Schemas['PostingStatus'];
export type ReportReason = Schemas['ReportInput']['reason'];

/** Identifies a post or a comment. */
export type ItemReference = Pick<Schemas['ReportedItem'], 'kind' | 'id'>;

const COMMENT_PAGE_SIZE = 50;

export function getItemPath({kind, id}: ItemReference): string {
  return `/${kind}s/${id}`;
}

export async function fetchPosts(
  cursor?: string,
  signal?: AbortSignal,
): Promise<PostPage> {
  return (await apiClient.get('/posts', {params: {cursor}, signal})).data;
}

export async function fetchPost(postId: string): Promise<Post> {
  return (await apiClient.get(`/posts/${postId}`)).data;
}

export async function createPost(input: Schemas['PostInput']): Promise<Post> {
  return (await apiClient.post('/posts', input)).data;
}

export async function setLike(postId: string, isLiked: boolean): Promise<Post> {
  const method = isLiked ? 'put' : 'delete';
  return (await apiClient.request({method, url: `/posts/${postId}/like`})).data;
}

export async function fetchComments(
  postId: string,
  cursor?: string,
): Promise<CommentPage> {
  const params = {cursor, limit: COMMENT_PAGE_SIZE};
  return (await apiClient.get(`/posts/${postId}/comments`, {params})).data;
}

export async function createComment(
  postId: string,
  input: Schemas['CommentInput'],
): Promise<PostComment> {
  return (await apiClient.post(`/posts/${postId}/comments`, input)).data;
}

export async function deleteItem(item: ItemReference): Promise<void> {
  await apiClient.delete(getItemPath(item));
}

export async function reportItem(
  item: ItemReference,
  reason: ReportReason,
): Promise<void> {
  await apiClient.post(`${getItemPath(item)}/report`, {reason});
}

export async function fetchPostingStatus(): Promise<PostingStatus> {
  return (await apiClient.get('/posting-status')).data;
}

export async function fetchBlockedMembers(): Promise<Author[]> {
  return (await apiClient.get<Schemas['AuthorList']>('/blocks')).data.items;
}

export async function blockMember(memberId: string): Promise<void> {
  await apiClient.put(`/blocks/${memberId}`);
}

export async function unblockMember(memberId: string): Promise<void> {
  await apiClient.delete(`/blocks/${memberId}`);
}
