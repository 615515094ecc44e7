import dayjs from 'dayjs';
import {createContentItem, createProfile} from '../../jest/factories';
import {
  hasNewBadge,
  selectNewContent,
  selectRoutine,
  sortByAccess,
} from './contentSelection';

function createAgedItem(ageHours, isNew = false) {
  const publishedAt = dayjs().subtract(ageHours, 'hour').toISOString();
  return createContentItem({publishedAt, isNew});
}

function createRoutine(overrides = {}) {
  return createContentItem({spaceId: 'daily-routine', ...overrides});
}

test('new content is what was published in the last 7 days', () => {
  const recentItem = createAgedItem(167);

  expect(selectNewContent([recentItem, createAgedItem(169, true)])).toEqual([
    recentItem,
  ]);
});

test('new content lists flagged items first, then the newest', () => {
  const older = createAgedItem(30);
  const newer = createAgedItem(1);
  const flagged = createAgedItem(100, true);

  expect(selectNewContent([older, newer, flagged])).toEqual([
    flagged,
    newer,
    older,
  ]);
});

test.each([
  [167, true, true],
  [169, true, false],
  [1, false, false],
])('after %d hours with isNew %s, the badge is %s', (age, isNew, expected) => {
  expect(hasNewBadge(createAgedItem(age, isNew))).toBe(expected);
});

test('free items come first without an entitlement', () => {
  const premiumItem = createContentItem({premium: true});
  const freeItem = createContentItem();

  expect(sortByAccess([premiumItem, freeItem], false)).toEqual([
    freeItem,
    premiumItem,
  ]);
});

test.each([
  ['is in another space', {spaceId: 'health'}],
  ['is contraindicated', {contraindications: ['knee']}],
  ['is above the member’s level', {level: 'intermediate'}],
  ['has floor work', {floorWork: true}],
  ['is locked', {premium: true}],
])('the routine is never an item that %s', (_reason, overrides) => {
  const items = [createRoutine(overrides)];

  expect(
    selectRoutine(items, createProfile(), false, '2027-01-10'),
  ).toBeUndefined();
});

test('consecutive dates get different routines', () => {
  const items = [
    createRoutine(),
    createRoutine({premium: true}),
    createRoutine(),
  ];

  const routines = ['2026-12-30', '2026-12-31', '2027-01-01'].map(date =>
    selectRoutine(items, createProfile(), true, date),
  );

  expect(new Set(routines)).toEqual(new Set(items));
});
