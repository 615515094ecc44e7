import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  fillField,
  pressButton,
  pressByRole,
  signIn,
} from '../../../jest/accountActions';
import {
  apiMock,
  createErrorBody,
  getRequestBodies,
} from '../../../jest/apiMock';
import {createAuthSession, createUser} from '../../../jest/factories';
import {navigateTo, renderApp} from '../../../jest/renderApp';

const EMAIL = 'ann@example.com';
const newMemberSession = createAuthSession(createUser({hasProfile: false}));

function findFirstQuestion() {
  return screen.findByText('How old are you?');
}

let services: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  services = await renderApp({user: null});
});

test('Welcome moves the screen reader to its title', async () => {
  await waitFor(() =>
    expect(
      services.screenReader.moveFocus.mock.lastCall?.[0].props.children,
    ).toBe('Stronger and steadier, at your own pace'),
  );
});

test('Welcome changes the text size', async () => {
  await pressButton('Text size');
  await pressByRole('radio', 'Large');

  expect(
    await screen.findByText('Guided exercise for life after 50.'),
  ).toHaveStyle({fontSize: 18 * 1.2});
});

describe('registration', () => {
  async function fillForm() {
    await pressButton('Create an account');
    await fillField('Your name', 'Ann Lee');
    await fillField('Email address', EMAIL);
    await fillField('Password', 'long enough');
    await pressByRole('checkbox', 'I agree to the terms of use');
  }

  test('leads to onboarding', async () => {
    apiMock.onPost('/auth/register').reply(201, newMemberSession);
    await fillForm();

    await pressButton('Create my account');

    await findFirstQuestion();
    expect(getRequestBodies('post', '/auth/register')).toEqual([
      {
        displayName: 'Ann Lee',
        email: EMAIL,
        password: 'long enough',
        termsAccepted: true,
      },
    ]);
  });

  test('shows an error for each empty field', async () => {
    await pressButton('Create an account');

    await pressButton('Create my account');

    expect(await screen.findByText(/Enter a name of 2 to 40/)).toBeVisible();
    expect(screen.getByText(/Enter your email address/)).toBeVisible();
    expect(screen.getByText(/password of at least 8/)).toBeVisible();
    expect(screen.getByText(/Tick the box/)).toBeVisible();
  });

  test('carries a registered e-mail address over to sign-in', async () => {
    apiMock.onPost('/auth/register').reply(409, createErrorBody('email_taken'));
    await fillForm();
    await pressButton('Create my account');
    await screen.findByText(/already an account with this email/);

    await pressButton('Sign in');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('explains the rate limit and keeps the input', async () => {
    apiMock
      .onPost('/auth/register')
      .reply(429, createErrorBody('too_many_requests'));
    await fillForm();

    await pressButton('Create my account');

    expect(
      await screen.findByText(/just joined from this internet connection/),
    ).toBeVisible();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('opens the terms in the browser', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await pressButton('Create an account');

    await pressButton('Terms of use');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://api.example.test/legal/terms',
    );
  });
});

describe('sign-in', () => {
  test('rejects an incomplete e-mail address without a request', async () => {
    await signIn('ann@example');

    expect(await screen.findByText(/address looks unfinished/)).toBeVisible();
    expect(apiMock.history.post).toEqual([]);
  });

  test('keeps the input after a wrong password', async () => {
    apiMock
      .onPost('/auth/login')
      .reply(401, createErrorBody('invalid_credentials'));

    await signIn();

    await screen.findByText(/address and password don’t match/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('submits with the return key', async () => {
    apiMock.onPost('/auth/login').reply(200, newMemberSession);
    await navigateTo('SignIn', {email: EMAIL});
    await fillField('Password', 'long enough');

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(await findFirstQuestion()).toBeVisible();
  });

  test('reveals the password', async () => {
    await pressButton('Sign in');

    await pressButton('Show password');

    await waitFor(() =>
      expect(screen.getByLabelText('Password')).toHaveProp(
        'secureTextEntry',
        false,
      ),
    );
  });

  test('cancels a pending deletion only after the member agrees', async () => {
    apiMock
      .onPost('/auth/login')
      .replyOnce(409, createErrorBody('deletion_pending'));
    apiMock.onPost('/auth/login').replyOnce(200, newMemberSession);
    await signIn();

    await pressButton('Keep my account');

    await findFirstQuestion();
    expect(
      getRequestBodies('post', '/auth/login').map(body => body.cancelDeletion),
    ).toEqual([undefined, true]);
  });
});

describe('password reset', () => {
  beforeEach(async () => {
    apiMock.onPost('/auth/reset-code').reply(204);
    await navigateTo('SignIn', {email: EMAIL});
    await pressButton('Forgotten your password?');
    await pressButton('Email me a code');
    await fillField('6-digit code', '123 456');
    await fillField('New password', 'long enough');
  });

  test('signs in with the code’s digits', async () => {
    apiMock.onPost('/auth/reset-password').reply(200, newMemberSession);

    await pressButton('Save and sign in');

    await findFirstQuestion();
    expect(getRequestBodies('post', '/auth/reset-password')).toMatchObject([
      {email: EMAIL, code: '123456'},
    ]);
  });

  test('explains a wrong code', async () => {
    apiMock
      .onPost('/auth/reset-password')
      .reply(422, createErrorBody('invalid_reset_code'));

    await pressButton('Save and sign in');

    expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  });

  test('requests another code', async () => {
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(getRequestBodies('post', '/auth/reset-code')).toHaveLength(2);
  });
});
