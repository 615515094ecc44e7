import type {ContentItem, DisciplineId, Level} from '../api/content';
import type {Profile} from '../api/profile';
import {i18n} from '../i18n/i18n';
import {getConflictingConditions} from './content';
import {convertToMinutes} from './format';
import {normalizeSearchText} from './text';

/** Each band is named after its upper limit in minutes. The last also holds longer videos. */
export const DURATION_BANDS = [10, 20, 30, 45] as const;

type DurationBand = (typeof DURATION_BANDS)[number];

export interface VideoFilters {
  searchText: string;
  durationBand: DurationBand | null;
  level: Level | null;
  isSafeOnly: boolean;
}

export const DEFAULT_FILTERS: VideoFilters = {
  searchText: '',
  durationBand: null,
  level: null,
  isSafeOnly: true,
};

interface SearchEntry {
  video: ContentItem;
  normalizedTitle: string;
  /** The title, discipline and summary. */
  normalizedText: string;
}

export function countVideos(items: ContentItem[]) {
  const videos = items.filter(item => item.kind === 'video');
  const byDiscipline: Partial<Record<DisciplineId, number>> = {};
  for (const {disciplineId} of videos) {
    if (disciplineId) {
      byDiscipline[disciplineId] = (byDiscipline[disciplineId] ?? 0) + 1;
    }
  }
  return {total: videos.length, byDiscipline};
}

/** Normalises once per catalogue, so that a keystroke costs only substring searches. */
export function createSearchIndex(
  items: ContentItem[],
  disciplineId?: DisciplineId,
): SearchEntry[] {
  const disciplineNames = i18n.t('disciplines', {returnObjects: true});
  return items
    .filter(
      item =>
        item.kind === 'video' &&
        (!disciplineId || item.disciplineId === disciplineId),
    )
    .map(video => ({
      video,
      normalizedTitle: normalizeSearchText(video.title),
      normalizedText: normalizeSearchText(
        [
          video.title,
          video.disciplineId && disciplineNames[video.disciplineId],
          video.summary,
        ].join(' '),
      ),
    }));
}

/** The videos that contain every word of `searchText`, with matches in the title first. */
function searchVideos(
  searchIndex: SearchEntry[],
  searchText: string,
): ContentItem[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  const hasAllWords = (text: string) =>
    words.every(word => text.includes(word));
  const matches = searchIndex.filter(entry =>
    hasAllWords(entry.normalizedText),
  );
  return [
    ...matches.filter(entry => hasAllWords(entry.normalizedTitle)),
    ...matches.filter(entry => !hasAllWords(entry.normalizedTitle)),
  ].map(entry => entry.video);
}

function getDurationBand({durationSec}: ContentItem): DurationBand {
  const minutes = convertToMinutes(durationSec ?? 0);
  return DURATION_BANDS.find(band => minutes <= band) ?? 45;
}

/** `hiddenCount` is the number of matches that `isSafeOnly` removes. */
export function filterVideos(
  searchIndex: SearchEntry[],
  {searchText, durationBand, level, isSafeOnly}: VideoFilters,
  conditions: Profile['conditions'],
): {videos: ContentItem[]; hiddenCount: number} {
  const matches = searchVideos(searchIndex, searchText).filter(
    video =>
      (!durationBand || getDurationBand(video) === durationBand) &&
      (!level || video.level === level),
  );
  const videos = matches.filter(
    video =>
      !isSafeOnly || getConflictingConditions(video, conditions).length === 0,
  );
  return {videos, hiddenCount: matches.length - videos.length};
}

export function clearFilters({isSafeOnly}: VideoFilters): VideoFilters {
  return {...DEFAULT_FILTERS, isSafeOnly};
}
