import type {ContentItem} from '../api/content';
import {i18n} from '../i18n/i18n';
import type {Contraindication} from './content';
import {formatDuration, formatList, joinDetails} from './format';

const {t} = i18n;

/** "18 min" or "2 pages". An article has neither. */
export function formatContentLength({
  durationSec,
  pageCount,
}: Partial<Pick<ContentItem, 'durationSec' | 'pageCount'>>): string | null {
  if (durationSec) {
    return formatDuration(durationSec);
  }
  return pageCount ? t('library:pageCount', {count: pageCount}) : null;
}

/** "20 min • Beginner" */
export function formatVideoDetails(video: ContentItem): string {
  return joinDetails(formatContentLength(video), t(`levels.${video.level}`));
}

/** "20 min • Latin dance" or "Article • Nutrition", for a list that mixes disciplines and spaces. */
export function formatContentDetails(
  item: Pick<ContentItem, 'kind' | 'durationSec' | 'disciplineId' | 'spaceId'>,
): string {
  const topic = item.disciplineId
    ? t(`disciplines.${item.disciplineId}`)
    : item.spaceId && t(`spaces.${item.spaceId}`);
  return joinDetails(
    item.kind === 'video' ? formatContentLength(item) : t(`kinds.${item.kind}`),
    topic,
  );
}

/** "knees and joints" */
export function formatConditions(conditions: Contraindication[]): string {
  return formatList(
    conditions.map(condition => t(`conditionsInSentence.${condition}`)),
  );
}
