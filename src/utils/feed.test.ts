import {createPost} from '../../jest/communityFactories';
import {applyFirstPage, hasUndisplayedPosts} from './feed';

const [monday, tuesday, wednesday, thursday] = [4, 5, 6, 7].map(day =>
  createPost({createdAt: `2027-01-0${day}T09:00:00+00:00`}),
);

function createPage(items, nextCursor: string | null = 'cursor') {
  return {items, nextCursor};
}

describe('applyFirstPage', () => {
  test('updates a displayed post', () => {
    const likedPost = {...monday, likeCount: 1};

    const feed = applyFirstPage(createPage([monday]), createPage([likedPost]));

    expect(feed.items).toEqual([likedPost]);
  });

  test('adds no new post', () => {
    const feed = applyFirstPage(
      createPage([monday]),
      createPage([tuesday, monday]),
    );

    expect(feed.items).toEqual([monday]);
  });

  test('drops a missing post within the page and keeps an older one', () => {
    const feed = applyFirstPage(
      createPage([wednesday, tuesday, monday]),
      createPage([thursday, tuesday]),
    );

    expect(feed.items).toEqual([tuesday, monday]);
  });

  test('drops the oldest post when it is missing from a complete feed', () => {
    const feed = applyFirstPage(
      createPage([tuesday, monday], null),
      createPage([tuesday], null),
    );

    expect(feed.items).toEqual([tuesday]);
  });

  test('fills an empty feed', () => {
    const feed = applyFirstPage(createPage([], null), createPage([monday]));

    expect(feed).toEqual(createPage([monday]));
  });
});

describe('hasUndisplayedPosts', () => {
  test('finds a post that arrived just before the member’s own', () => {
    const firstPage = createPage([wednesday, tuesday, monday]);

    expect(
      hasUndisplayedPosts(createPage([wednesday, monday]), firstPage),
    ).toBe(true);
  });

  test('ignores an older post that moved up into the first page', () => {
    const firstPage = createPage([tuesday, monday]);

    expect(hasUndisplayedPosts(createPage([tuesday]), firstPage)).toBe(false);
  });
});
