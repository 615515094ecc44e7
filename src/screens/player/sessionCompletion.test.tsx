import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressByRole} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {setConnected} from '../../../jest/network';
import {
  COMPLETION_PATH,
  content,
  DURATION_SEC,
  mockPlayerApi,
  openLoadedPlayer,
  renderPlayer,
  waitForPosts,
  waitForRoute,
} from '../../../jest/playerFixtures';
import {createProgramme} from '../../../jest/programmeFactories';
import {navigateTo, renderApp, startApp} from '../../../jest/renderApp';
import {
  emitVideoEvent,
  findVideo,
  loadVideo,
  playVideo,
} from '../../../jest/video';
import {navigationRef} from '../../navigation/navigators';

beforeEach(mockPlayerApi);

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

  test('Home says to see a doctor even if the programme cannot be refetched', async () => {
    apiMock.onGet('/programme').replyOnce(200, createProgramme());
    await renderPlayer();
    await pressButton('I feel unwell');
    await waitForPosts('/unwell-reports', [{}]);

    await pressButton('End session');

    await waitForPosts('/session-logs', [{}]);
    expect(
      await screen.findByText(/speak to a doctor first/i),
    ).toBeOnTheScreen();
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
