import type {ContentItem, DisciplineId, Level, SpaceId} from '../api/content';
import type {Profile} from '../api/profile';
import common from '../i18n/locales/en/common.json';

export type Contraindication = ContentItem['contraindications'][number];

// In display order.
export const DISCIPLINE_IDS = Object.keys(common.disciplines) as DisciplineId[];
export const SPACE_IDS = Object.keys(common.spaces) as SpaceId[];
export const CONTRAINDICATIONS = Object.keys(
  common.conditionsInSentence,
) as Contraindication[];
export const LEVELS: Level[] = ['beginner', 'intermediate', 'active'];

/** The member's conditions that `item` is not suitable for. */
export function getConflictingConditions(
  item: ContentItem,
  conditions: Profile['conditions'],
): Contraindication[] {
  return item.contraindications.filter(condition =>
    conditions.includes(condition),
  );
}
