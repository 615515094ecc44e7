import dayjs from 'dayjs';
import {i18n} from '../i18n/i18n';

const {t} = i18n;

/** Rounds up, so that a length is never understated. */
export function convertToMinutes(seconds: number): number {
  return Math.ceil(seconds / 60);
}

/** "18 min" */
export function formatDuration(seconds: number): string {
  return t('units.minutesShort', {count: convertToMinutes(seconds)});
}

/** "7:34" */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "18 min • Balance", without the parts that are absent. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' • ');
}

/** "knees, hips and back". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : t('list', {
        first: items.slice(0, -1).join(', '),
        last: items[items.length - 1],
      });
}

/** "Just now", "12 min ago", "2 hours ago", "Yesterday" or "4 January". */
export function formatTimeAgo(time: string): string {
  const minuteCount = dayjs().diff(time, 'minute');
  if (minuteCount < 1) {
    return t('time.justNow');
  }
  if (minuteCount < 60) {
    return t('time.minutesAgo', {count: minuteCount});
  }
  return dayjs().isSame(time, 'day')
    ? t('time.hoursAgo', {count: Math.floor(minuteCount / 60)})
    : formatDay(time);
}

/** "Today", "Yesterday", "4 January" or, in another year, "4 January 2026". */
export function formatDay(time: string | number): string {
  const today = dayjs();
  if (today.isSame(time, 'day')) {
    return t('time.today');
  }
  if (today.subtract(1, 'day').isSame(time, 'day')) {
    return t('time.yesterday');
  }
  return dayjs(time).format(
    today.isSame(time, 'year') ? 'D MMMM' : 'D MMMM YYYY',
  );
}

/** "16:05" */
export function formatTimeOfDay(time: string | number): string {
  return dayjs(time).format('HH:mm');
}

/** "11 to 17 January". dayjs parses the date `weekStart` as local time, never through UTC. */
export function formatWeekRange(
  weekStart: string,
  dateFormat = 'D MMMM',
): string {
  const firstDay = dayjs(weekStart);
  const lastDay = firstDay.add(6, 'day');
  return t('time.range', {
    start: firstDay.format(
      firstDay.isSame(lastDay, 'month') ? 'D' : dateFormat,
    ),
    end: lastDay.format(dateFormat),
  });
}
