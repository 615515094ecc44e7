import {v4 as generateUuid} from 'uuid';
import type {Author, Post, PostComment} from '../src/api/community';
import type {ReportedItem} from '../src/api/moderation';
import {apiMock} from './apiMock';

export function createAuthor(overrides: Partial<Author> = {}): Author {
  return {id: generateUuid(), name: 'David O.', isCoach: false, ...overrides};
}

export function createComment(
  overrides: Partial<PostComment> = {},
): PostComment {
  return {
    id: generateUuid(),
    author: createAuthor(),
    text: 'Well done',
    status: 'visible',
    createdAt: '2027-01-04T09:00:00+00:00',
    ...overrides,
  };
}

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    ...createComment({text: 'I walked to the shops'}),
    photo: null,
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    latestComment: null,
    ...overrides,
  };
}

export function createReportedItem(
  overrides: Partial<ReportedItem> = {},
): ReportedItem {
  return {
    ...createComment({text: 'Buy my drops', status: 'hidden'}),
    kind: 'post',
    photo: null,
    postText: null,
    isAuthorSuspended: false,
    reasons: [{reason: 'advertising', count: 3}],
    ...overrides,
  };
}

export function mockFirstPage(items: Post[], nextCursor: string | null = null) {
  apiMock
    .onGet('/posts', {params: {cursor: undefined}})
    .reply(200, {items, nextCursor});
}

export function mockPostingStatus(overrides = {}) {
  apiMock.onGet('/posting-status').reply(200, {
    hasPosted: true,
    isSuspended: false,
    postIdsUnderReview: [],
    ...overrides,
  });
}
