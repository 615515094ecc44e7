import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {setConnected} from '../../../jest/network';
import {
  content,
  DURATION_SEC,
  mockPlayerApi,
  navigateToPlayer,
  openLoadedPlayer,
  renderPlayer,
} from '../../../jest/playerFixtures';
import {renderApp, startApp} from '../../../jest/renderApp';
import {
  emitVideoEvent,
  findVideo,
  loadVideo,
  playVideo,
  seekMock,
} from '../../../jest/video';
import {navigationRef} from '../../navigation/navigators';

jest.useFakeTimers();

beforeEach(mockPlayerApi);

async function waitForVideoProps(expectedProps) {
  await waitFor(() =>
    expect(screen.getByTestId('video').props).toMatchObject(expectedProps),
  );
}

function createSource(signatureNumber, positionSec) {
  return {
    uri: `https://api.example.test/media/token-${signatureNumber}/index.m3u8`,
    startPosition: positionSec * 1000,
  };
}

describe('controls', () => {
  test('the video is audible with the silent switch on', async () => {
    await renderPlayer();

    expect((await findVideo()).props.ignoreSilentSwitch).toBe('ignore');
  });

  test('Pause pauses the video', async () => {
    await renderPlayer();

    await pressButton('Pause');

    await waitForVideoProps({paused: true});
  });

  test.each([
    ['Forward 10 seconds', 14],
    ['Back 10 seconds', 0],
  ])('%s from 0:04 seeks to %d', async (buttonName, expectedSec) => {
    await renderPlayer();
    await playVideo(0, 4);

    await pressButton(buttonName);

    expect(seekMock).toHaveBeenLastCalledWith(expectedSec);
  });

  test('releasing the seek bar seeks', async () => {
    await renderPlayer();

    fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 75);

    expect(seekMock).toHaveBeenLastCalledWith(75);
    expect(await screen.findByText('0:25 left')).toBeOnTheScreen();
  });

  test('choosing a speed sets the playback rate', async () => {
    await renderPlayer();

    await pressButton('Speed 1×');
    fireEvent.press(await screen.findByRole('radio', {name: /Slower/}));

    await waitForVideoProps({rate: 0.75});
  });

  test('the video stops while the speed is being chosen', async () => {
    await renderPlayer();

    await pressButton('Speed 1×');

    await waitForVideoProps({paused: true});
  });

  test('the screen stays on only while the video plays', async () => {
    const {keepAwake} = await renderPlayer();
    expect(keepAwake.isActive).toBe(true);

    await pressButton('Pause');

    await waitFor(() => expect(keepAwake.isActive).toBe(false));
  });

  test('the video pauses when the app goes to the background', async () => {
    AppState.addEventListener.mockClear();
    await renderPlayer();

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );

    await waitForVideoProps({paused: true});
  });
});

describe('captions', () => {
  test('the caption follows the position', async () => {
    await renderPlayer();

    await playVideo(0, 10);

    expect(screen.getByText('Lift one heel.')).toBeOnTheScreen();
  });

  test('captions stay off in the next session', async () => {
    await renderPlayer();
    await pressButton('Captions on');
    await pressButton('Close the player');

    await openLoadedPlayer();

    expect(screen.getByText('Captions off')).toBeOnTheScreen();
    expect(screen.queryByText('Stand tall.')).toBeNull();
  });
});

describe('full screen', () => {
  async function renderFullScreen() {
    await renderPlayer();
    await pressButton('Full screen');
    await screen.findByText('Exit full screen');
  }

  test('it is landscape, and keeps the same video', async () => {
    await renderPlayer();
    const video = await findVideo();

    await pressButton('Full screen');

    await waitFor(() =>
      expect(navigationRef.getCurrentOptions().orientation).toBe('landscape'),
    );
    expect((await findVideo()) === video).toBe(true);
  });

  test('going back returns to portrait', async () => {
    await renderFullScreen();

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('Full screen')).toBeOnTheScreen();
  });

  test('"I feel unwell" stays when the other controls hide', async () => {
    await renderFullScreen();

    await act(() => jest.advanceTimersByTimeAsync(6000));

    expect(screen.getByText('Show controls')).toBeOnTheScreen();
    expect(screen.getByText('I feel unwell')).toBeOnTheScreen();
  });
});

describe('cost of a playback tick', () => {
  test('only the timeline and the captions render', async () => {
    await renderPlayer();
    const getProps = async () => [
      (await findVideo()).props,
      screen.getByText('Pause').props,
      screen.getByText(content.title).props,
    ];
    const propsBefore = await getProps();

    await playVideo(0, 12);

    const propsAfter = await getProps();
    expect(screen.getByText('0:12')).toBeOnTheScreen();
    expect(
      propsAfter.map((props, index) => props === propsBefore[index]),
    ).toEqual([true, true, true]);
  });

  test('storage is written once for five seconds of playback', async () => {
    await renderPlayer();
    await act(() => jest.advanceTimersByTimeAsync(2000));
    AsyncStorage.setItem.mockClear();

    for (let currentTime = 0.25; currentTime <= 12; currentTime += 0.25) {
      await emitVideoEvent('onProgress', {currentTime});
      await act(() => jest.advanceTimersByTimeAsync(250));
    }

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2);
  });
});

describe('recovery', () => {
  test('playback resumes at 60% after the app was closed there', async () => {
    const services = await renderPlayer();
    await playVideo(0, 60);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    // A closed app runs no unmount effect, so storage is restored to what playback had written.
    const storedState = await AsyncStorage.getItem('persist:state');
    screen.unmount();
    await AsyncStorage.setItem('persist:state', storedState);

    await startApp(services);
    await navigateToPlayer();

    await waitForVideoProps({source: {startPosition: 60_000}});
  });

  test('progress events during a two-minute network drop complete nothing', async () => {
    await renderPlayer();
    await playVideo(0, 50);

    await setConnected(false);
    await emitVideoEvent('onBuffer', {isBuffering: true});
    await playVideo(50, 170);

    expect(screen.getByText(/will carry on/)).toBeOnTheScreen();
    expect(screen.getByText('Mark done')).toBeOnTheScreen();
    expect(screen.getByText('0:50')).toBeOnTheScreen();
  });

  test.each([
    ['onBuffer', {isBuffering: true}],
    ['onError', {error: {}}],
  ])(
    'playback resumes by itself on reconnect after %s',
    async (name, payload) => {
      await renderPlayer();
      await playVideo(0, 50);
      await setConnected(false);
      await emitVideoEvent(name, payload);

      await setConnected(true);

      await waitForVideoProps({source: createSource(2, 50), paused: false});
    },
  );

  test('a seek after the signature expired renews the URL at the new position', async () => {
    await renderPlayer();
    await playVideo(0, 20);
    await pressButton('Pause');
    await pressButton('Forward 10 seconds');

    await emitVideoEvent('onError', {error: {errorCode: '22004'}});

    await waitForVideoProps({source: createSource(2, 30), paused: true});
    expect(navigationRef.getCurrentRoute().name).toBe('Player');
  });

  test('a stall without an error renews the URL after 30 seconds', async () => {
    await renderPlayer();
    await playVideo(0, 20);
    await emitVideoEvent('onBuffer', {isBuffering: true});

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await waitForVideoProps({source: createSource(2, 20)});
  });

  test('a stall after a pause of three hours renews the URL at once', async () => {
    await renderPlayer();
    await playVideo(0, 20);
    jest.setSystemTime(Date.now() + 3 * 60 * 60 * 1000);

    await emitVideoEvent('onBuffer', {isBuffering: true});

    await waitForVideoProps({source: createSource(2, 20)});
  });

  test('a video that keeps failing offers Retry', async () => {
    await renderPlayer();
    for (let errorCount = 0; errorCount < 3; errorCount++) {
      await emitVideoEvent('onError', {error: {}});
    }

    await pressButton('Retry');
    await loadVideo(DURATION_SEC);

    expect(await screen.findByText('Stand tall.')).toBeOnTheScreen();
  });

  test('a missing entitlement opens the Paywall', async () => {
    apiMock
      .onGet(`/content/${content.id}`)
      .reply(403, createErrorBody('entitlement_required'));
    await renderApp();

    await navigateToPlayer();

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'Paywall',
        params: {contentId: content.id},
      }),
    );
  });

  test('a withdrawn video says that it is no longer available', async () => {
    apiMock
      .onGet(`/content/${content.id}`)
      .reply(404, createErrorBody('not_found'));
    await renderApp();

    await navigateToPlayer();

    expect(
      await screen.findByText('This video is no longer available.'),
    ).toBeOnTheScreen();
  });

  test('a video that cannot load offers Retry in place of Pause', async () => {
    apiMock.onGet(`/content/${content.id}`).reply(500);
    await renderApp();

    await navigateToPlayer();

    await screen.findByText('The video won’t play.');
    expect(screen.queryByRole('button', {name: 'Pause'})).toBeNull();
  });
});
