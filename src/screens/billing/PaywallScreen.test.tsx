import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {pressButton, pressByRole} from '../../../jest/accountActions';
import {
  apiMock,
  createErrorBody,
  getRequestBodies,
} from '../../../jest/apiMock';
import {
  mockBillingApi,
  MONTHLY_ID,
  PREMIUM_ENTITLEMENT,
} from '../../../jest/billingFixtures';
import {
  createContentItem,
  createProfile,
  createUser,
} from '../../../jest/factories';
import {setConnected} from '../../../jest/network';
import {createProgramme} from '../../../jest/programmeFactories';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {createTestServices} from '../../../jest/services';
import {navigationRef} from '../../navigation/navigators';

const SUBSCRIBE = 'Subscribe for £79.99 a year';
const user = createUser();
const video = createContentItem({premium: true});
const kneeVideo = createContentItem({
  premium: true,
  contraindications: ['knee'],
});
const article = createContentItem({
  premium: true,
  kind: 'article',
  spaceId: 'health',
});

let server, services, purchases;

beforeEach(() => {
  server = mockBillingApi();
  services = createTestServices();
  purchases = services.purchases;
  apiMock.onGet('/content').reply(200, {items: [video, kneeVideo, article]});
  apiMock.onGet('/profile').reply(200, createProfile({conditions: ['knee']}));
  apiMock.onGet('/programme').reply(200, createProgramme());
});

async function openPaywall(item = video) {
  await renderApp({user, services});
  await navigateTo('Paywall', {contentId: item.id});
  await screen.findByText(/^Unlock “/);
}

async function expectRoute(name, item) {
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      params: {contentId: item.id},
    }),
  );
}

describe('plans', () => {
  test('each plan shows the price and period that the store gives', async () => {
    await openPaywall();

    expect(await screen.findByRole('radio', {checked: true})).toHaveTextContent(
      'YearlySave 33%About £6.67 a month£79.99a year',
    );
    expect(screen.getByRole('radio', {checked: false})).toHaveTextContent(
      /£9.99a month$/,
    );
  });

  test('the renewal terms follow the selected plan', async () => {
    await openPaywall();

    await pressByRole('radio', /^Monthly/);

    expect(
      screen.getByText(/^Renews automatically at £9.99 a month/),
    ).toBeOnTheScreen();
  });

  test('a slow store shows that prices are loading', async () => {
    purchases.setMode('slow');
    await openPaywall();

    expect(
      screen.getByText('Getting prices from the store…'),
    ).toBeOnTheScreen();
    purchases.setMode('succeed');
  });

  test('Retry loads the plans once the store is available', async () => {
    purchases.setMode('unavailable');
    await openPaywall();
    await screen.findByText('We couldn’t reach the store');
    purchases.setMode('succeed');

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', {name: SUBSCRIBE}),
    ).toBeOnTheScreen();
  });

  test('the offline message replaces the Paywall', async () => {
    await openPaywall();

    await setConnected(false);

    expect(await screen.findByText(/^Reconnect to carry on/)).toBeOnTheScreen();
    expect(screen.queryByText('Goodstead Premium')).not.toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('%s opens the legal page', async label => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openPaywall();

    await pressByRole('link', label);

    expect(openUrl).toHaveBeenLastCalledWith(
      `${services.apiUrl}/legal/${label.toLowerCase()}`,
    );
  });
});

describe('a purchase', () => {
  test('sends the receipt of the selected plan and the current user', async () => {
    await openPaywall();

    await pressByRole('radio', /^Monthly/);
    await pressButton('Subscribe for £9.99 a month');

    await expectRoute('Player', video);
    expect(getRequestBodies('post', '/entitlement/sync')).toEqual([
      {
        store: 'app_store',
        receipt: expect.stringContaining(`${MONTHLY_ID}:${user.id}`),
      },
    ]);
  });

  test.each([
    ['Article', article],
    ['SessionDetail', kneeVideo],
  ])(
    'continues to %s for content that does not play at once',
    async (routeName, item) => {
      await openPaywall(item);

      await pressButton(SUBSCRIBE);

      await expectRoute(routeName, item);
    },
  );

  test('does not start the video while the member’s care state is unknown', async () => {
    apiMock.onGet('/programme').networkError();
    await openPaywall();

    await pressButton(SUBSCRIBE);

    await expectRoute('SessionDetail', video);
  });

  test('refreshes the programme', async () => {
    const countRequests = () =>
      apiMock.history.get.filter(({url}) => url === '/programme').length;
    await openPaywall();
    await screen.findByRole('button', {name: SUBSCRIBE});
    const requestCount = countRequests();

    await pressButton(SUBSCRIBE);

    await waitFor(() => expect(countRequests()).toBeGreaterThan(requestCount));
  });

  test('cannot be started twice', async () => {
    await openPaywall();
    await screen.findByRole('button', {name: SUBSCRIBE});
    purchases.setMode('slow');

    await pressButton(SUBSCRIBE);

    expect(
      await screen.findByRole('button', {name: 'Waiting for the store…'}),
    ).toBeDisabled();
    purchases.setMode('cancel');
  });

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The purchase didn’t go through'],
    ['pending', 'Waiting for your payment'],
  ])('in the %s mode shows "%s"', async (mode, title) => {
    purchases.setMode(mode);
    await openPaywall();

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('that was pending plays the video once it is approved', async () => {
    purchases.setMode('pending');
    await openPaywall();
    await pressButton(SUBSCRIBE);
    await screen.findByText('Waiting for your payment');

    await purchases.approvePendingPayment();

    await expectRoute('Player', video);
  });

  test('that the server missed is sent again without buying again', async () => {
    const buy = jest.spyOn(purchases, 'buy');
    server.syncFailure = [503, createErrorBody('store_unavailable')];
    await openPaywall();
    await pressButton(SUBSCRIBE);
    await screen.findByText('Your payment is safe');
    server.syncFailure = null;

    await pressButton('Unlock Premium');

    await expectRoute('Player', video);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('of another account is explained', async () => {
    server.syncFailure = [409, createErrorBody('purchase_owner_mismatch')];
    await openPaywall();

    await pressButton(SUBSCRIBE);

    expect(
      await screen.findByText(/belongs to another Goodstead account/),
    ).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('plays the video if the store has a subscription', async () => {
    await purchases.buy(MONTHLY_ID, user.id);
    await AsyncStorage.clear();
    await openPaywall();

    await pressButton('Restore purchases');

    await expectRoute('Player', video);
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when the store is unavailable', async () => {
    purchases.setMode('unavailable');
    await openPaywall();

    await pressButton('Restore purchases');

    expect(
      await screen.findByText('We couldn’t restore your purchases'),
    ).toBeOnTheScreen();
  });
});

test('a cached entitlement that the server cannot confirm does not close the Paywall', async () => {
  server.entitlement = PREMIUM_ENTITLEMENT;
  await renderApp({user, services});
  await navigateTo('Subscription');
  await screen.findByText('Yearly plan');
  apiMock.onGet('/entitlement').reply(500);

  await navigateTo('Paywall', {contentId: video.id});

  await screen.findByRole('button', {name: SUBSCRIBE});
  await expectRoute('Paywall', video);
});
