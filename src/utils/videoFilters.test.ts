import {createContentItem} from '../../jest/factories';
import {createSearchIndex, DEFAULT_FILTERS, filterVideos} from './videoFilters';

function applyFilters(items, filters) {
  return filterVideos(
    createSearchIndex(items),
    {...DEFAULT_FILTERS, ...filters},
    ['knee'],
  );
}

test.each([
  [600, 10],
  [601, 20],
  [1200, 20],
  [1800, 30],
  [1801, 45],
  [3600, 45],
])('a video of %d seconds is only in band %d', (durationSec, expectedBand) => {
  const items = [createContentItem({durationSec})];

  const bands = [10, 20, 30, 45].filter(
    durationBand => applyFilters(items, {durationBand}).videos.length > 0,
  );

  expect(bands).toEqual([expectedBand]);
});

test('the level filter keeps that level only', () => {
  const video = createContentItem({level: 'intermediate'});

  const {videos} = applyFilters([createContentItem(), video], {
    level: 'intermediate',
  });

  expect(videos).toEqual([video]);
});

test('the safe filter considers contraindications only', () => {
  const activeVideo = createContentItem({
    level: 'active',
    contraindications: ['hip'],
  });
  const unsafeVideo = createContentItem({contraindications: ['knee']});

  expect(applyFilters([activeVideo, unsafeVideo], {})).toEqual({
    videos: [activeVideo],
    hiddenCount: 1,
  });
});

test.each([
  ['Café cha-chá', 'CAFE cha-cha'],
  ['Cafe stroll', 'café'],
  ['Let’s dance', "let's"],
  ['Steady on your feet', ' feet  steady '],
  ['Stretch (gentle)', '(gentle'],
])('%j is found by %j', (title, searchText) => {
  const video = createContentItem({title});
  const items = [video, createContentItem({title: 'Other'})];

  expect(applyFilters(items, {searchText}).videos).toEqual([video]);
});

test('a match in the title precedes a match in the discipline', () => {
  const disciplineMatch = createContentItem({disciplineId: 'yoga'});
  const titleMatch = createContentItem({title: 'Chair yoga'});

  const {videos} = applyFilters([disciplineMatch, titleMatch], {
    searchText: 'yoga',
  });

  expect(videos).toEqual([titleMatch, disciplineMatch]);
});
