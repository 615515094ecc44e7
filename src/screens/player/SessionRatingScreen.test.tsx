import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressByRole} from '../../../jest/accountActions';
import {getRequestBodies} from '../../../jest/apiMock';
import {setConnected} from '../../../jest/network';
import {
  COMPLETION_PATH,
  mockPlayerApi,
  renderPlayer,
  waitForPosts,
  waitForRoute,
} from '../../../jest/playerFixtures';
import {startApp} from '../../../jest/renderApp';
import {navigationRef} from '../../navigation/navigators';

beforeEach(mockPlayerApi);
afterEach(() => focusManager.setFocused(undefined));

async function renderRating() {
  const services = await renderPlayer();
  await pressButton('Mark done');
  await screen.findByText('How hard was it?');
  return services;
}

test('the answers are added to the log of the completion', async () => {
  await renderRating();

  await pressByRole('radio', '4, Hard');
  await pressByRole('radio', '5 out of 10, Moderate');
  await pressByRole('radio', 'Knee');
  await pressButton('Save');

  await waitForPosts(COMPLETION_PATH, [
    {},
    {effort: 4, pain: 5, painArea: 'knee'},
  ]);
  const [completion, rating] = getRequestBodies('post', COMPLETION_PATH);
  expect(rating.id).toBe(completion.id);
});

test('the area is dropped when pain is lowered below 4', async () => {
  await renderRating();
  await pressByRole('radio', '4 out of 10, Moderate');
  await pressByRole('radio', 'Knee');

  await pressByRole('radio', '3 out of 10, Mild');
  await screen.findByText('3 out of 10');
  await pressButton('Save');

  await waitForPosts(COMPLETION_PATH, [{}, {pain: 3}]);
  expect(getRequestBodies('post', COMPLETION_PATH)[1].painArea).toBeUndefined();
});

test('pain of 6 shows no notice', async () => {
  await renderRating();

  await pressByRole('radio', '6 out of 10, Moderate');

  await screen.findByText('Where does it hurt?');
  expect(screen.queryByText('We’re sorry that hurt')).toBeNull();
});

test.each([
  [true, /We’ll tell your coach, who will reply/],
  [false, /we’ll tell your coach when you reconnect/],
])(
  'pain of 7 shows the notice (online: %s)',
  async (isOnline, expectedText) => {
    await renderRating();
    await setConnected(isOnline);

    await pressByRole('radio', '7 out of 10, Severe');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the rating can be skipped', async () => {
  await renderRating();

  await pressButton('Skip');

  await waitForRoute('Home');
});

test('the title takes the screen reader focus', async () => {
  const {screenReader} = await renderRating();

  await waitFor(() =>
    expect(screenReader.moveFocus.mock.lastCall?.[0].props.children).toBe(
      'Session done',
    ),
  );
});

describe('a pain rating reaches the server without Save', () => {
  async function rateSeverePain() {
    const services = await renderRating();
    await pressByRole('radio', '8 out of 10, Severe');
    await screen.findByText('We’re sorry that hurt');
    return services;
  }

  test('after Close', async () => {
    await rateSeverePain();

    await pressButton('Close');

    await waitForPosts(COMPLETION_PATH, [{}, {pain: 8}]);
  });

  test('after going back', async () => {
    await rateSeverePain();

    await act(async () => navigationRef.goBack());

    await waitForPosts(COMPLETION_PATH, [{}, {pain: 8}]);
  });

  test('when the app goes to the background', async () => {
    await rateSeverePain();

    await act(async () => focusManager.setFocused(false));

    await waitForPosts(COMPLETION_PATH, [{}, {pain: 8}]);
  });

  test('at the launch after a crash', async () => {
    const services = await rateSeverePain();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('persist:state')).toMatch(/pain\W+8/),
    );
    screen.unmount();

    await startApp(services);

    await waitForPosts(COMPLETION_PATH, [{}, {pain: 8}]);
  });
});
