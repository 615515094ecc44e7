import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {
  FREE_ENTITLEMENT,
  PREMIUM_ENTITLEMENT,
} from '../../jest/billingFixtures';
import {createUser} from '../../jest/factories';
import '../../jest/network';
import {fetchEntitlement} from '../api/billing';
import {createQueryClient} from '../query/queryClient';
import {entitlementQueryOptions, useHasPremium} from './billingQueries';
import {CurrentUserContext} from './useCurrentUser';

jest.mock('../api/billing');

const HOUR_MS = 60 * 60 * 1000;

function renderHasPremium({
  entitlement = PREMIUM_ENTITLEMENT,
  ageHours = 0,
  role = 'member',
}) {
  const queryClient = createQueryClient();
  const user = createUser({role});
  queryClient.setQueryData(entitlementQueryOptions.queryKey, entitlement, {
    updatedAt: Date.now() - ageHours * HOUR_MS,
  });
  return renderHook(useHasPremium, {
    wrapper: ({children}) => (
      <QueryClientProvider client={queryClient}>
        <CurrentUserContext value={user}>{children}</CurrentUserContext>
      </QueryClientProvider>
    ),
  }).result;
}

describe('offline', () => {
  beforeEach(() => onlineManager.setOnline(false));

  test.each([
    [71, true],
    [73, false],
  ])(
    '%i hours after the last check, useHasPremium is %s',
    (ageHours, expected) => {
      expect(renderHasPremium({ageHours}).current).toBe(expected);
    },
  );

  test('the cache expires while the app is in the background', async () => {
    const result = renderHasPremium({ageHours: 71});
    focusManager.setFocused(false);
    const nowSpy = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + 2 * HOUR_MS);

    await act(async () => focusManager.setFocused(true));

    expect(result.current).toBe(false);
    nowSpy.mockRestore();
  });

  test('an inactive entitlement grants nothing', () => {
    expect(renderHasPremium({entitlement: FREE_ENTITLEMENT}).current).toBe(
      false,
    );
  });

  test('staff need no entitlement', () => {
    expect(
      renderHasPremium({entitlement: FREE_ENTITLEMENT, role: 'coach'}).current,
    ).toBe(true);
  });
});

test('a successful check renews an expired cache', async () => {
  jest.mocked(fetchEntitlement).mockResolvedValue(PREMIUM_ENTITLEMENT);

  const result = renderHasPremium({ageHours: 73});

  await waitFor(() => expect(result.current).toBe(true));
});
