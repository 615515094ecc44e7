import {screen, waitFor} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../../jest/accountActions';
import {
  apiMock,
  createErrorBody,
  getRequestBodies,
} from '../../../jest/apiMock';
import {createProfile, createUser} from '../../../jest/factories';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {palettes} from '../../themes/colors';

const profile = createProfile({timeZone: getTimeZone()});

async function openSettingsRow(name) {
  apiMock.onGet('/profile').reply(200, profile);
  const services = await renderApp();
  await navigateTo('Settings');
  await pressButton(name);
  return services;
}

function countProgrammeRequests() {
  return apiMock.history.get.filter(({url}) => url === '/programme').length;
}

describe('answers', () => {
  beforeEach(async () => {
    apiMock
      .onPatch('/profile')
      .reply(({data}) => [200, {...profile, ...JSON.parse(data)}]);
    await openSettingsRow('My answers');
  });

  async function addTwoDays() {
    await pressButton(/Availability/);
    await pressByRole('checkbox', 'Tuesday');
    await pressByRole('checkbox', 'Saturday');
    await pressButton('Save');
    await screen.findByText('Move to 5 days a week?');
  }

  test('sends only the edited answer and lists it', async () => {
    await pressButton(/Conditions/);
    await pressByRole('checkbox', 'Hip');

    await pressButton('Save');

    await screen.findByText('Knee, Hip');
    expect(getRequestBodies('patch', '/profile')).toEqual([
      {conditions: ['knee', 'hip']},
    ]);
  });

  test('refetches the programme after a confirmed change of availability', async () => {
    await addTwoDays();
    const requestCount = countProgrammeRequests();

    await pressButton('Update my programme');

    await waitFor(() =>
      expect(countProgrammeRequests()).toBeGreaterThan(requestCount),
    );
  });

  test('saves nothing if the change of availability is declined', async () => {
    await addTwoDays();

    await pressButton('Keep it as it is');

    expect(apiMock.history.patch).toEqual([]);
  });

  test('asks before discarding an edit', async () => {
    await pressButton(/Level/);
    await pressByRole('radio', /Active/);

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  test('keeps the edit if saving fails', async () => {
    apiMock.onPatch('/profile').networkError();
    await pressButton(/Age/);
    await fillField('Your age', '75');

    await pressButton('Save');

    await screen.findByText(/We couldn’t connect/);
    expect(screen.getByLabelText('Your age')).toHaveDisplayValue('75');
  });
});

test('applies a colour theme', async () => {
  await renderApp();
  await navigateTo('Settings');

  await pressByRole('radio', 'Green');
  await pressByRole('radio', 'Dark');
  await pressButton('Sign out');

  expect(await screen.findByText('Stay signed in')).toHaveStyle({
    color: palettes.green.dark.primary,
  });
});

test('shows a changed name', async () => {
  await openSettingsRow('Change name');
  apiMock.onPatch('/account').reply(200, createUser({displayName: 'Annie'}));
  await fillField('Your name', 'Annie');

  await pressButton('Save');

  await screen.findByText('Profile and settings');
  expect(screen.getByText('Annie')).toBeVisible();
});

test.each([
  [[204], 'Your password has been changed.'],
  [[422, createErrorBody('incorrect_password')], /isn’t your current password/],
])(
  'reports a password change that is answered with %j',
  async (response, expectedText) => {
    apiMock.onPut('/account/password').reply(...response);
    await openSettingsRow('Change password');
    await fillField('Current password', 'old password');
    await fillField('New password', 'new password');

    await pressButton('Save');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('shares the export as a JSON file', async () => {
  const accountExport = {account: {email: 'ann@example.com'}};
  apiMock.onGet('/account/export').reply(200, accountExport);
  const {fileSharing, fileStorage} = await openSettingsRow('Export my data');

  await pressButton('Save or send a copy');

  await waitFor(() =>
    expect(fileSharing.sharedFiles).toMatchObject([
      {name: 'Goodstead data.json'},
    ]),
  );
  expect([...fileStorage.files.values()].map(text => JSON.parse(text))).toEqual(
    [accountExport],
  );
});

test('signs out after deleting the account', async () => {
  apiMock.onDelete('/account').reply(204);
  const {tokenStorage} = await openSettingsRow('Delete account');
  await pressButton('Delete my account');

  await pressButton('Yes, delete it');

  await screen.findByText(/will be erased in 30 days/);
  expect(await tokenStorage.load()).toBeNull();
});

test('stays signed in if the deletion fails', async () => {
  apiMock.onDelete('/account').networkError();
  await openSettingsRow('Delete account');
  await pressButton('Delete my account');

  await pressButton('Yes, delete it');

  expect(await screen.findByText(/We couldn’t connect/)).toBeVisible();
});

test.each(['coach', 'editor'])(
  'the %s’s Account tab has no back button and no member rows',
  async role => {
    await renderApp({user: createUser({role, hasProfile: false})});

    await pressByRole('tab', 'Account');

    await screen.findByRole('button', {name: 'Change password'});
    expect(
      screen.queryByRole('button', {
        name: /Back|My answers|Subscription|Delete account/,
      }),
    ).toBeNull();
  },
);
