import {onlineManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {apiMock} from '../../jest/apiMock';
import {createContentItem} from '../../jest/factories';
import {mockLibraryApi, openTab} from '../../jest/library';
import {setConnected} from '../../jest/network';
import {renderApp} from '../../jest/renderApp';

const OFFLINE_BANNER = /You’re offline/;

async function setAppState(status) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

async function openLibrary() {
  mockLibraryApi([createContentItem()]);
  await renderApp();
  await openTab('Library');
  await screen.findByText('1 video in 16 disciplines');
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('an unknown connection state shows no offline banner', async () => {
  await openLibrary();

  await setConnected(null);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('null, false, true after foregrounding leaves no offline banner', async () => {
  await openLibrary();
  await setAppState('background');
  await setAppState('active');

  await setConnected(null);
  await setConnected(false);
  await screen.findAllByText(OFFLINE_BANNER);
  await setConnected(true);

  await waitFor(() =>
    expect(screen.queryAllByText(OFFLINE_BANNER).length).toBe(0),
  );
});

test('null, false, true after foregrounding flushes the outbox once', async () => {
  const entry = {
    id: 'entry-1',
    operation: 'reportUnwell',
    payload: {id: 'report-1', reportedAt: '2027-01-04T09:00:00Z'},
    createdAt: '2027-01-04T09:00:00Z',
    errorCode: null,
  };
  apiMock.onPost('/unwell-reports').reply(204);
  onlineManager.setOnline(false);
  await renderApp({state: {outbox: [entry]}});
  await setAppState('background');
  await setAppState('active');

  for (const isConnected of [null, false, true]) {
    await setConnected(isConnected);
  }

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:state')).not.toContain(entry.id),
  );
  expect(apiMock.history.post).toHaveLength(1);
});
