import {fireEvent, screen} from '@testing-library/react-native';
import {apiMock} from '../../../jest/apiMock';
import {createPage} from '../../../jest/coachingFactories';
import {createUser} from '../../../jest/factories';
import {navigateTo, renderApp} from '../../../jest/renderApp';

function createMemberSummary(displayName: string) {
  return {
    id: displayName,
    displayName,
    email: 'member@example.com',
    birthYear: 1958,
    level: 'beginner',
    hasOpenFlag: false,
  };
}

beforeEach(async () => {
  apiMock.onGet('/members').reply(({params}) => {
    if (params.search === 'zebedee') {
      return [200, createPage([])];
    }
    return params.cursor
      ? [200, createPage([createMemberSummary('Ray Turner')])]
      : [200, createPage([createMemberSummary('Alan Kerr')], 'cursor')];
  });
  await renderApp({user: createUser({role: 'coach', threadId: null})});
  await navigateTo('Tabs', {screen: 'Members'});
  await screen.findByText('Alan Kerr');
});

test('the next page follows the first', async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Show more'}));

  expect(await screen.findByText('Ray Turner')).toBeVisible();
  expect(screen.getByText('Alan Kerr')).toBeVisible();
});

test('a search without matches says so', async () => {
  fireEvent.changeText(screen.getByLabelText('Find a member'), ' zebedee ');

  expect(await screen.findByText('No member matches')).toBeVisible();
});
