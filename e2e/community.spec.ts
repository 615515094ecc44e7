import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createMember, seededAccounts, signInToApi} from './support/accounts';
import {
  navigateTo,
  openApp,
  openTab,
  pressButton,
  setOffline,
} from './support/app';
import {
  choosePhoto,
  createPost,
  createUniqueText,
  openFeed,
  SAMPLE_PHOTO_PATH,
  TEXT_FILE_NAMED_JPG,
  writeFirstPost,
} from './support/community';
import {test} from './support/test';

async function findStoredPost(page: Page, text: string) {
  const reader = await signInToApi(page, seededAccounts.subscriber);
  const findPost = async () =>
    (await reader.callApi('GET', '/posts')).items.find(
      post => post.text === text,
    );
  await expect.poll(findPost).toBeDefined();
  return findPost();
}

test('acceptance check 7: three reports hide a post and queue it for moderation', async ({
  page,
  browser,
}) => {
  const post = await createPost(
    await createMember(page, {displayName: 'Victor Quill'}),
    'Buy my drops',
  );
  const readerPage = await browser.newPage();
  await openFeed(readerPage, await createMember(page));
  await expect(readerPage.getByText(post.text)).toBeVisible();

  for (const reporter of [await createMember(page), await createMember(page)]) {
    await reporter.callApi('POST', `/posts/${post.id}/report`, {
      reason: 'advertising',
    });
  }
  await openFeed(page, await createMember(page));
  await page
    .getByRole('button', {name: 'Report post by Victor Q.'})
    .first()
    .click();
  await page.getByRole('radio', {name: 'Unsafe advice'}).click();
  await pressButton(page, 'Send report');

  await expect(page.getByText(post.text)).toBeHidden();
  await expect(readerPage.getByText(post.text)).toBeHidden();
  await readerPage.close();
  const coachPage = await browser.newPage();
  await openApp(coachPage, seededAccounts.coach);
  await openTab(coachPage, 'Moderation');
  await expect(coachPage.getByText(post.text)).toBeVisible();
  await expect(
    coachPage.getByText('Advertising (2), Unsafe advice (1)'),
  ).toBeVisible();
  await coachPage.close();
});

test('a photo post that is queued survives a restart and reaches other members', async ({
  page,
}) => {
  const text = createUniqueText('My tulips');
  await writeFirstPost(page, text);
  await choosePhoto(page, SAMPLE_PHOTO_PATH);
  await page.route('**/api/media*', route => route.abort());
  await pressButton(page, 'Post');
  await expect(page.getByText('Sending')).toBeVisible();
  await page.waitForFunction(
    queuedText => localStorage.getItem('persist:state').includes(queuedText),
    text,
  );

  await page.goto('about:blank');
  await page.unrouteAll();
  await openApp(page);

  const {photo} = await findStoredPost(page, text);
  expect(photo).toMatchObject({width: 1200, height: 900});
  await expect(await page.request.get(`/api${photo.url}`)).toBeOK();
});

test('a post with a text file named .jpg is refused, and can be sent without it', async ({
  page,
}) => {
  const text = createUniqueText('Look at this');
  await writeFirstPost(page, text);
  await choosePhoto(page, TEXT_FILE_NAMED_JPG);
  await pressButton(page, 'Post');
  await expect(page.getByText('isn’t a photo we can use')).toBeVisible();

  await pressButton(page, 'Post without photo');

  expect((await findStoredPost(page, text)).photo).toBeNull();
  await expect(page.getByText(text)).toBeVisible();
});

test('a comment written offline is delivered on reconnect', async ({page}) => {
  const author = await createMember(page);
  const post = await createPost(author, 'Up the stairs');
  await openApp(page, await createMember(page));
  await navigateTo(page, 'Post', {postId: post.id});
  await expect(page.getByText('No comments yet')).toBeVisible();

  await setOffline(page, true);
  await page.getByLabel('Write a comment').fill('Well done!');
  await pressButton(page, 'Send');
  await expect(page.getByText('Sending')).toBeVisible();
  await setOffline(page, false);

  await expect(
    page.getByRole('button', {name: 'Delete your comment'}),
  ).toBeVisible();
  const {items} = await author.callApi('GET', `/posts/${post.id}/comments`);
  expect(items).toMatchObject([{text: 'Well done!'}]);
});

test('a live update does not move the post being read', async ({page}) => {
  const author = await createMember(page);
  const readPost = await createPost(author, 'Read me');
  const postsAbove = [];
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    postsAbove.push(await createPost(author, text));
  }
  await openFeed(page, await createMember(page));
  const postText = page.getByText(readPost.text);
  await postText.evaluate(element => element.scrollIntoView());
  const {y: expectedTop} = await postText.boundingBox();

  await createPost(author, 'Just arrived');
  const comment = {id: randomUUID(), text: createUniqueText('A reply')};
  await author.callApi('POST', `/posts/${postsAbove[3].id}/comments`, comment);

  await expect(page.getByText(comment.text)).toBeAttached();
  await expect(page.getByText('Show new posts')).toBeVisible();
  expect((await postText.boundingBox()).y).toBeCloseTo(expectedTop, 0);
});

test('blocking hides a member’s post until they are unblocked', async ({
  page,
}) => {
  const post = await createPost(
    await createMember(page, {displayName: 'Boris Yates'}),
    'Good morning',
  );
  await openFeed(page, await createMember(page));

  await page
    .getByRole('button', {name: 'Report post by Boris Y.'})
    .first()
    .click();
  await pressButton(page, 'Block Boris Y.');
  await expect(page.getByText(post.text)).toBeHidden();
  await navigateTo(page, 'BlockedMembers');
  await pressButton(page, 'Unblock: Boris Y.');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Show new posts');

  await expect(page.getByText(post.text)).toBeVisible();
});
