import {screen, waitFor} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';
import {pressByRole} from '../../jest/accountActions';
import {apiMock, getRequestBodies} from '../../jest/apiMock';
import {createProfile} from '../../jest/factories';
import {setConnected} from '../../jest/network';
import {navigateTo, renderApp} from '../../jest/renderApp';

let serverProfile;

function mockProfileUpdates() {
  apiMock
    .onPatch('/profile')
    .reply(({data}) => [200, Object.assign(serverProfile, JSON.parse(data))]);
}

async function renderSettings(profileFields = {}) {
  serverProfile = createProfile({timeZone: getTimeZone(), ...profileFields});
  apiMock.onGet('/profile').reply(() => [200, serverProfile]);
  mockProfileUpdates();
  await renderApp();
  await navigateTo('Settings');
  await screen.findByText(/3 sessions a week/);
}

test('sends only the time zone when the phone’s differs', async () => {
  await renderSettings({timeZone: 'Asia/Kolkata'});

  await waitFor(() =>
    expect(getRequestBodies('patch', '/profile')).toEqual([
      {timeZone: getTimeZone()},
    ]),
  );
});

test('adopts the profile’s text size', async () => {
  await renderSettings({textScale: 'large'});

  expect(
    await screen.findByRole('radio', {name: 'Large', checked: true}),
  ).toBeVisible();
});

test('sends a chosen text size once', async () => {
  await renderSettings();

  await pressByRole('radio', 'Extra large');

  await waitFor(() => expect(serverProfile.textScale).toBe('xl'));
  await screen.findByRole('radio', {name: 'Extra large', checked: true});
  expect(getRequestBodies('patch', '/profile')).toEqual([{textScale: 'xl'}]);
});

test('sends a text size that was chosen offline after reconnecting', async () => {
  await renderSettings();
  await setConnected(false);
  apiMock.onPatch('/profile').networkError();
  await pressByRole('radio', 'Large');
  await waitFor(() => expect(apiMock.history.patch).toHaveLength(1));
  mockProfileUpdates();

  await setConnected(true);

  await waitFor(() => expect(serverProfile.textScale).toBe('large'));
});

test('shows a name that was changed on another phone', async () => {
  await renderSettings({displayName: 'Annie Lee'});

  expect(await screen.findByText('Annie Lee')).toBeVisible();
});
