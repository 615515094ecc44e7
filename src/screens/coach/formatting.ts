import dayjs from 'dayjs';
import type {MemberFlag} from '../../api/coach';
import {i18n} from '../../i18n/i18n';
import {formatTimeAgo, joinDetails} from '../../utils/format';

const t = i18n.getFixedT(null, 'coach');

export function calculateAge(birthYear: number): number {
  return dayjs().year() - birthYear;
}

/** "Waiting 35 min", "Waiting 19 h" or "Waiting 3 days". */
export function formatWaitingTime(since: string): string {
  const hourCount = dayjs().diff(since, 'hour');
  if (hourCount >= 48) {
    return t('waiting.days', {count: dayjs().diff(since, 'day')});
  }
  return hourCount >= 1
    ? t('waiting.hours', {count: hourCount})
    : t('waiting.minutes', {count: Math.max(1, dayjs().diff(since, 'minute'))});
}

/** "Pain 8 out of 10" or "Felt unwell". */
export function formatFlagTitle({kind, pain}: MemberFlag): string {
  return kind === 'unwell' ? t('flag.unwell') : t('flag.painTitle', {pain});
}

/** "Knee • After “Steady on your feet”", without the parts that are unknown. */
export function formatFlagContext(flag: MemberFlag): string {
  const {kind, painArea, contentTitle: title} = flag;
  return joinDetails(
    painArea && painArea !== 'other' && i18n.t(`conditions.${painArea}`),
    title && t(kind === 'unwell' ? 'flag.during' : 'flag.after', {title}),
  );
}

/** "Next day: feeling worse", or null if the member has not answered. */
export function formatFollowUp({followUpAnswer}: MemberFlag): string | null {
  return followUpAnswer && t(`flag.followUp.${followUpAnswer}`);
}

/** `formatTimeAgo` without a capital: "yesterday", "2 hours ago" or "4 January". */
export function formatTimeInSentence(time: string): string {
  const text = formatTimeAgo(time);
  return text[0].toLowerCase() + text.slice(1);
}
