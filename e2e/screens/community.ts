import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createMember, seededAccounts, signInToApi} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {
  choosePhoto,
  openFeed,
  openGuidelinesAsNewMember,
  SAMPLE_PHOTO_PATH,
  TEXT_FILE_NAMED_JPG,
  writeFirstPost,
} from '../support/community';
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenarios} from './ScreenScenario';

const {subscriber, coach} = seededAccounts;
const SAMPLE_TEXT = 'All the way round the reservoir';
const RESTRICTED_MEMBERS = {
  items: [{id: randomUUID(), name: 'Ray T.', isCoach: false}],
};
const DRAFT = 'Took the stairs at the station today, both flights!';

/** Leaves out the posts of parallel tests, which are newer than the seeded ones. */
async function stubSeededFeed(page: Page, account) {
  const reader = await signInToApi(page, account);
  const {items} = await reader.callApi('GET', '/posts?limit=100');
  const posts = items.slice(
    items.findIndex(post => post.text.startsWith(SAMPLE_TEXT)),
  );
  await stubResponse(page, '/posts', {items: posts, nextCursor: null});
  return posts;
}

async function waitForSeededPost(page: Page) {
  await expectText(page, SAMPLE_TEXT);
  const photoButton = page
    .getByRole('button', {name: 'Open the photo'})
    .first();
  await photoButton
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode());
}

async function openSeededFeed(page: Page) {
  const posts = await stubSeededFeed(page, subscriber);
  await openFeed(page, subscriber);
  await waitForSeededPost(page);
  return posts;
}

async function openPhoto(page: Page) {
  await openSeededFeed(page);
  await page.getByRole('button', {name: 'Open the photo'}).first().click();
  await expectText(page, 'Zoom in');
}

async function openStubbedPhoto(page: Page) {
  await openApp(page, subscriber);
  await navigateTo(page, 'Photo', {
    photo: {url: '/photo.jpg', width: 800, height: 600},
  });
}

async function openPost(page: Page) {
  await openSeededFeed(page);
  await page.getByRole('button', {name: '2 comments'}).first().click();
}

async function openUnknownPost(page: Page) {
  await openApp(page, subscriber);
  await navigateTo(page, 'Post', {postId: randomUUID()});
}

async function openBlockedMembers(page: Page) {
  await openApp(page, subscriber);
  await navigateTo(page, 'BlockedMembers');
}

async function openModeration(page: Page) {
  await openApp(page, coach);
  await openTab(page, 'Moderation');
}

async function openSuspendedMembers(page: Page) {
  await openModeration(page);
  await pressButton(page, 'Suspended members');
}

async function openCoachFeed(page: Page) {
  await openModeration(page);
  await pressButton(page, 'Read feed');
}

export const communityScenarios: ScreenScenarios = {
  async feed(page) {
    await openSeededFeed(page);
  },
  ...createQueryScenarios('feed', {
    open: page => openFeed(page, subscriber),
    path: '/posts',
  }),
  async 'feed-empty'(page) {
    await stubResponse(page, '/posts', {items: [], nextCursor: null});
    await openFeed(page, subscriber);
    await expectText(page, 'Be the first to say hello.');
  },
  async 'feed-offline'(page) {
    await openSeededFeed(page);
    await setOffline(page, true);
    await pressButton(page, 'New post');
    await page.getByLabel('What would you like to share?').fill(DRAFT);
    await pressButton(page, 'Post');
    await expectText(page, 'Sending');
  },
  async 'feed-new-posts'(page) {
    const posts = await openSeededFeed(page);
    await stubResponse(page, '/posts', {
      items: [{...posts[0], id: 'new'}, ...posts],
      nextCursor: null,
    });
    await openTab(page, 'Home');
    await openTab(page, 'Community');
    await expectText(page, 'Show new posts');
  },
  async 'feed-refresh-error'(page) {
    await openSeededFeed(page);
    await failRequests(page, '/posts');
    await openTab(page, 'Home');
    await openTab(page, 'Community');
    await expectText(page, 'We couldn’t refresh.');
  },
  async 'feed-refused-photo'(page) {
    await writeFirstPost(page, DRAFT);
    await choosePhoto(page, TEXT_FILE_NAMED_JPG);
    await pressButton(page, 'Post');
    await expectText(page, 'Not sent');
  },
  async 'feed-restricted'(page) {
    const [post] = await stubSeededFeed(page, subscriber);
    const {id, displayName} = await signInToApi(page, subscriber);
    const author = {id, name: displayName, isCoach: false};
    await stubResponse(page, '/posts', {
      items: [{...post, author, status: 'hidden'}],
      nextCursor: null,
    });
    await stubResponse(page, '/posting-status', {
      hasPosted: true,
      isSuspended: true,
      postIdsUnderReview: [post.id],
    });
    await openFeed(page, subscriber);
    await expectText(page, 'Your posting is paused.');
    await expectText(page, 'only you can see it');
  },
  async report(page) {
    await openSeededFeed(page);
    await pressButton(page, 'Report post by David O.');
    await page.getByRole('radio', {name: 'Unsafe advice'}).click();
  },
  async post(page) {
    await openPost(page);
    await expectText(page, 'It’s the little things');
  },
  ...createQueryScenarios('post', {open: openUnknownPost, path: '/posts/*'}),
  async 'post-no-comments'(page) {
    await stubResponse(page, '/posts/*/comments', {
      items: [],
      nextCursor: null,
    });
    await openPost(page);
    return expectText(page, 'No comments yet');
  },
  async 'post-comments-error'(page) {
    await failRequests(page, '/posts/*/comments');
    await openPost(page);
    return expectText(page, 'We couldn’t load the comments');
  },
  async 'post-offline'(page) {
    await openPost(page);
    await expectText(page, 'It’s the little things');
    await setOffline(page, true);
    await page
      .getByRole('textbox', {name: 'Write a comment'})
      .fill('Well done!');
    await pressButton(page, 'Send');
    await expectText(page, 'Sending');
  },
  async 'post-gone'(page) {
    await openUnknownPost(page);
    await expectText(page, 'This post is no longer here');
  },
  photo: openPhoto,
  async 'photo-loading'(page) {
    await stallRequests(page, '/photo.jpg');
    await openStubbedPhoto(page);
    await expectText(page, 'Loading the photo');
  },
  async 'photo-error'(page) {
    await failRequests(page, '/photo.jpg');
    await openStubbedPhoto(page);
    await expectText(page, 'We couldn’t load this photo');
  },
  async 'photo-zoomed'(page) {
    await openPhoto(page);
    await pressButton(page, 'Zoom in');
    await expectText(page, 'Zoom out');
  },
  guidelines: openGuidelinesAsNewMember,
  async 'guidelines-page'(page) {
    await openApp(page, subscriber);
    await navigateTo(page, 'CommunityGuidelines');
    await expectText(page, 'Be kind');
  },
  async composer(page) {
    await writeFirstPost(page, DRAFT);
    await choosePhoto(page, SAMPLE_PHOTO_PATH);
  },
  async 'composer-error'(page) {
    await writeFirstPost(page, '');
    await pressButton(page, 'Post');
    await expectText(page, 'Write a few words');
  },
  async 'composer-offline'(page) {
    await writeFirstPost(page, DRAFT);
    await setOffline(page, true);
    await expectText(page, 'We’ll send your post when you reconnect');
  },
  ...createQueryScenarios('blocked-members', {
    open: openBlockedMembers,
    path: '/blocks',
  }),
  async 'blocked-members'(page) {
    const member = await createMember(page);
    const blockedMember = await signInToApi(page, seededAccounts.freeMember);
    await member.callApi('PUT', `/blocks/${blockedMember.id}`);
    await openApp(page, member);
    await navigateTo(page, 'BlockedMembers');
    await expectText(page, 'David O.');
  },
  async 'blocked-members-offline'(page) {
    await stubResponse(page, '/blocks', RESTRICTED_MEMBERS);
    await openBlockedMembers(page);
    await expectText(page, 'Ray T.');
    await setOffline(page, true);
    await expectText(page, 'You’re offline');
  },
  async 'blocked-members-empty'(page) {
    await openBlockedMembers(page);
    await expectText(page, 'You haven’t blocked anyone');
  },
  async moderation(page) {
    await openModeration(page);
    await expectText(page, 'Throw away your tablets');
  },
  async 'moderation-empty'(page) {
    await stubResponse(page, '/moderation/queue', {items: [], totalCount: 0});
    await openModeration(page);
    await expectText(page, 'Nothing has been reported');
  },
  ...createQueryScenarios('moderation', {
    open: openModeration,
    path: '/moderation/queue',
  }),
  async 'moderation-offline'(page) {
    await openModeration(page);
    await expectText(page, 'Throw away your tablets');
    await setOffline(page, true);
    await expectText(page, 'You’re offline.');
  },
  async 'moderation-hide'(page) {
    await openModeration(page);
    await page.getByRole('button', {name: 'Hide post'}).first().click();
    await expectText(page, 'Hide this post?');
  },
  async 'moderation-suspend'(page) {
    await openModeration(page);
    await pressButton(page, 'Suspend Ray T.');
    await expectText(page, 'Suspend posting');
  },
  async 'suspended-members'(page) {
    await stubResponse(page, '/moderation/suspensions', RESTRICTED_MEMBERS);
    await openSuspendedMembers(page);
    await expectText(page, 'Allow posting');
  },
  async 'suspended-members-empty'(page) {
    await stubResponse(page, '/moderation/suspensions', {items: []});
    await openSuspendedMembers(page);
    await expectText(page, 'Nobody is suspended');
  },
  ...createQueryScenarios('suspended-members', {
    open: openSuspendedMembers,
    path: '/moderation/suspensions',
  }),
  async 'suspended-members-offline'(page) {
    await stubResponse(page, '/moderation/suspensions', RESTRICTED_MEMBERS);
    await openSuspendedMembers(page);
    await expectText(page, 'Allow posting');
    await setOffline(page, true);
    await expectText(page, 'You’re offline');
  },
  ...createQueryScenarios('coach-feed', {open: openCoachFeed, path: '/posts'}),
  async 'coach-feed-empty'(page) {
    await stubResponse(page, '/posts', {items: [], nextCursor: null});
    await openCoachFeed(page);
    await expectText(page, 'No posts yet');
  },
  async 'coach-feed-offline'(page) {
    await stubSeededFeed(page, coach);
    await openCoachFeed(page);
    await waitForSeededPost(page);
    await setOffline(page, true);
    await expectText(page, 'You’re offline');
  },
  async 'coach-feed'(page) {
    await stubSeededFeed(page, coach);
    await openCoachFeed(page);
    await waitForSeededPost(page);
  },
};
