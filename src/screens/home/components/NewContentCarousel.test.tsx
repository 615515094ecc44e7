import {screen} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {pressButton} from '../../../../jest/accountActions';
import {createContentItem} from '../../../../jest/factories';
import {mockLibraryApi} from '../../../../jest/library';
import {renderApp} from '../../../../jest/renderApp';

function mockNewItems(itemCount) {
  mockLibraryApi(
    Array.from({length: itemCount}, (_, index) =>
      createContentItem({
        title: `Recent ${index}`,
        publishedAt: dayjs().subtract(index, 'hour').toISOString(),
      }),
    ),
  );
}

test('holds 12 items at most', async () => {
  mockNewItems(13);

  await renderApp();

  expect(await screen.findAllByText(/^Recent/)).toHaveLength(12);
});

test('See all lists the new items', async () => {
  mockNewItems(2);
  await renderApp();

  await pressButton(/^See all/);

  await screen.findByRole('button', {name: 'Back'});
  expect(screen.getAllByText(/^Recent/)).toHaveLength(2);
});
