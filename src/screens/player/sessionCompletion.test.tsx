import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressByRole} from '../../../jest/accountActions';
import {
  apiMock,
  getRequestBodies,
  createErrorBody,
} from '../../../jest/apiMock';
import {setConnected} from '../../../jest/network';
import {
  COMPLETION_PATH,
  content,
  DURATION_SEC,
  mockPlayerApi,
  openLoadedPlayer,
  renderPlayer,
} from '../../../jest/playerFixtures';
import {navigateTo, renderApp, startApp} from '../../../jest/renderApp';
import {
  emitVideoEvent,
  findVideo,
  loadVideo,
  playVideo,
} from '../../../jest/video';
import {navigationRef} from '../../navigation/navigators';

beforeEach(mockPlayerApi);

async function waitForPosts(path, expectedBodies) {
  await waitFor(() =>
    expect(getRequestBodies('post', path)).toMatchObject(expectedBodies),
  );
}

async function waitForRoute(name) {
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
}

describe('completion', () => {
  test('89% is not done', async () => {
    await renderPlayer();

    await playVideo(0, 89);

    expect(screen.getByText('Mark done')).toBeOnTheScreen();
  });

  test('90% records the session once while the video plays on', async () => {
    await renderPlayer();

    await playVideo(0, 95);

    await waitForPosts(COMPLETION_PATH, [{contentId: content.id}]);
    expect((await findVideo()).props.paused).toBe(false);
  });

  test('seconds from an earlier visit count towards 90%', async () => {
    await renderPlayer();
    await playVideo(0, 60);
    await pressButton('Close the player');
    await pressButton('No, I’ll finish later');
    await waitForRoute('Home');
    await openLoadedPlayer();

    await playVideo(60, 90);

    await waitForPosts(COMPLETION_PATH, [{activeSeconds: DURATION_SEC - 60}]);
  });

  test('the end of a done session opens the rating', async () => {
    await renderPlayer();
    await playVideo(0, 100);

    await emitVideoEvent('onEnd');

    expect(await screen.findByText('How hard was it?')).toBeOnTheScreen();
  });

  test('leaving a done session opens the rating', async () => {
    await renderPlayer();
    await playVideo(0, 90);

    await pressButton('Close the player');

    expect(await screen.findByText('How hard was it?')).toBeOnTheScreen();
  });

  test('a video that ends after a seek offers Mark done and records nothing', async () => {
    await renderPlayer();
    fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 95);
    await playVideo(95, 100);

    await emitVideoEvent('onEnd');

    expect(screen.getByText(/you can mark it as done/)).toBeOnTheScreen();
    expect(apiMock.history.post).toEqual([]);
  });

  test('a session outside the programme is logged too', async () => {
    await renderApp();
    await navigateTo('Player', {contentId: content.id});
    await loadVideo(DURATION_SEC);

    await pressButton('Mark done');

    await waitForPosts('/session-logs', [{stoppedEarly: false}]);
  });

  test('the session stays done if the app is closed on the rating screen', async () => {
    const services = await renderPlayer();
    await setConnected(false);
    await pressButton('Mark done');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('persist:state')).toContain(
        'saveSessionLog',
      ),
    );
    screen.unmount();

    await startApp(services);
    await setConnected(true);

    await waitForPosts(COMPLETION_PATH, [{contentId: content.id}]);
  });

  test('a log that the server refuses is shown on Home with Retry', async () => {
    apiMock.resetHandlers();
    apiMock.onPost(COMPLETION_PATH).replyOnce(422, createErrorBody('invalid'));
    mockPlayerApi();
    apiMock.onGet('/programme').reply(() => new Promise(() => {}));
    await renderPlayer();
    await pressButton('Mark done');
    await pressButton('Skip');
    await screen.findByText('We couldn’t save your latest activity');

    await pressButton('Retry');

    await waitForPosts(COMPLETION_PATH, [{}, {}]);
  });
});

describe('leaving early', () => {
  async function renderLeavingPrompt() {
    await renderPlayer();
    await playVideo(0, 30);
    await act(async () => navigationRef.goBack());
  }

  test('leaving before anything played asks nothing', async () => {
    await renderPlayer();

    await pressButton('Close the player');

    await waitForRoute('Home');
    expect(apiMock.history.post).toEqual([]);
  });

  test('going back pauses and asks about pain', async () => {
    await renderLeavingPrompt();

    expect(screen.getByText(/stopping because of pain/)).toBeOnTheScreen();
    expect((await findVideo()).props.paused).toBe(true);
  });

  test('Keep going resumes the video', async () => {
    await renderLeavingPrompt();

    await pressButton('Keep going');

    expect(await screen.findByText('Pause')).toBeOnTheScreen();
  });

  test('stopping without pain logs the seconds played', async () => {
    await renderLeavingPrompt();

    await pressButton('No, I’ll finish later');

    await waitForPosts('/session-logs', [
      {stoppedEarly: true, activeSeconds: 30},
    ]);
  });

  test('stopping in pain adds the rating to the stopped log', async () => {
    await renderLeavingPrompt();

    await pressButton('Yes, something hurts');
    await pressByRole('radio', '7 out of 10, Severe');
    await pressButton('Save and tell my coach');

    await waitForPosts('/session-logs', [{}, {stoppedEarly: true, pain: 7}]);
  });
});

describe('I feel unwell', () => {
  test('it pauses and lists the emergency signs', async () => {
    await renderPlayer();

    await pressButton('I feel unwell');

    expect(await screen.findByText('Chest, jaw or arm pain')).toBeOnTheScreen();
    expect((await findVideo()).props.paused).toBe(true);
  });

  test('it flags the coach without a further tap', async () => {
    await renderPlayer();

    await pressButton('I feel unwell');

    await waitForPosts('/unwell-reports', [{contentId: content.id}]);
  });

  test('offline, it says when the coach will be told', async () => {
    await renderPlayer();
    await setConnected(false);

    await pressButton('I feel unwell');

    expect(
      await screen.findByText(/coach when you reconnect/),
    ).toBeOnTheScreen();
  });

  test('End session leaves without another question', async () => {
    await renderPlayer();
    await playVideo(0, 10);
    await pressButton('I feel unwell');

    await pressButton('End session');

    await waitForRoute('Home');
  });
});

describe('rating', () => {
  async function renderRating() {
    await renderPlayer();
    await pressButton('Mark done');
    await screen.findByText('How hard was it?');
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
    expect(
      getRequestBodies('post', COMPLETION_PATH)[1].painArea,
    ).toBeUndefined();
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

  test('it can be skipped', async () => {
    await renderRating();

    await pressButton('Skip');

    await waitForRoute('Home');
  });

  test('closing with an unsaved answer asks first', async () => {
    await renderRating();
    await pressByRole('radio', '8 out of 10, Severe');
    await screen.findByText('We’re sorry that hurt');

    await pressButton('Close');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
