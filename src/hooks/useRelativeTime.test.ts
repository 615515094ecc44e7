import {act, renderHook} from '@testing-library/react-native';
import {formatDay, formatTimeAgo} from '../utils/format';
import {useRelativeTime} from './useRelativeTime';

const TIME = '2027-01-04T23:58:00';
const FIVE_MINUTES_MS = 5 * 60_000;

beforeEach(() => {
  jest.useFakeTimers({now: new Date(TIME)});
});

afterEach(() => {
  jest.useRealTimers();
});

test('the elapsed time advances without a re-render by the parent', () => {
  const {result} = renderHook(() => useRelativeTime(TIME, formatTimeAgo));

  act(() => jest.advanceTimersByTime(FIVE_MINUTES_MS));

  expect(result.current).toBe('5 min ago');
});

test('today becomes yesterday at midnight', () => {
  const {result} = renderHook(() => useRelativeTime(TIME, formatDay));

  act(() => jest.advanceTimersByTime(FIVE_MINUTES_MS));

  expect(result.current).toBe('Yesterday');
});
