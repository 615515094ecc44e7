import {screen} from '@testing-library/react-native';
import {createUser} from '../../jest/factories';
import {renderApp} from '../../jest/renderApp';

test.each([
  ['member', ['Home', 'Programme', 'Library', 'Spaces', 'Community', 'Coach']],
  ['coach', ['Inbox', 'Members', 'Moderation', 'Account']],
  ['editor', ['Content', 'Add new', 'Account']],
])('shows the tabs of the %s role', async (role, expectedLabels) => {
  await renderApp({user: createUser({role})});

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test('tags crash reports with the user id and role only', async () => {
  const user = createUser();

  const {crashReporter} = await renderApp({user});

  expect(crashReporter.setUser).toHaveBeenLastCalledWith({
    id: user.id,
    role: 'member',
  });
});
