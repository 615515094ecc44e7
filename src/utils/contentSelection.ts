import dayjs from 'dayjs';
import type {ContentItem} from '../api/content';
import type {Profile} from '../api/profile';
import {getConflictingConditions, LEVELS} from './content';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_CONTENT_AGE_MS = 7 * DAY_MS;

function isRecent({publishedAt}: ContentItem): boolean {
  return (
    publishedAt !== null &&
    Date.now() - Date.parse(publishedAt) < NEW_CONTENT_AGE_MS
  );
}

export function hasNewBadge(item: ContentItem): boolean {
  return item.isNew && isRecent(item);
}

/** The items of the last 7 days: `isNew` first, then newest first. */
export function selectNewContent(items: ContentItem[]): ContentItem[] {
  return items
    .filter(isRecent)
    .sort(
      (first, second) =>
        Number(second.isNew) - Number(first.isNew) ||
        dayjs(second.publishedAt).diff(first.publishedAt),
    );
}

/** Moves the few free items to the top for a member who can open no others. */
export function sortByAccess(
  items: ContentItem[],
  hasPremium: boolean,
): ContentItem[] {
  return hasPremium
    ? items
    : [
        ...items.filter(item => !item.premium),
        ...items.filter(item => item.premium),
      ];
}

function isSafe(item: ContentItem, {level, conditions}: Profile): boolean {
  return (
    !item.floorWork &&
    LEVELS.indexOf(item.level) <= LEVELS.indexOf(level) &&
    getConflictingConditions(item, conditions).length === 0
  );
}

/** Rotates through the safe items of the Daily routine space, one per `localDate` (YYYY-MM-DD). */
export function selectRoutine(
  items: ContentItem[],
  profile: Profile,
  hasPremium: boolean,
  localDate: string,
): ContentItem | undefined {
  const routines = items.filter(
    item =>
      item.spaceId === 'daily-routine' &&
      (hasPremium || !item.premium) &&
      isSafe(item, profile),
  );
  // A date without a time parses as midnight UTC, so the quotient is a whole number.
  const dayIndex = Date.parse(localDate) / DAY_MS;
  return routines[dayIndex % routines.length];
}
