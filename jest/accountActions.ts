import {screen, userEvent} from '@testing-library/react-native';

export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export async function pressButton(name: string | RegExp) {
  await pressByRole('button', name);
}

/** Replaces the text of the field with the label `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Signs in from Welcome. */
export async function signIn(
  email = 'ann@example.com',
  password = 'long enough',
) {
  await pressButton('Sign in');
  await fillField('Email address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
