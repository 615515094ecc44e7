import type {ContentItem} from '../../api/content';
import type {Profile} from '../../api/profile';
import type {CareState} from '../../api/programme';
import {i18n} from '../../i18n/i18n';
import {getConflictingConditions, LEVELS} from '../../utils/content';
import {formatConditions} from '../../utils/contentDetails';
import {formatPainAreas} from '../../utils/programme';

const {t} = i18n;

/** The ways in which `content` matches the member's answers, as sentences. */
export function describeProfileFit(
  content: ContentItem,
  profile: Profile,
): string[] {
  const conditions = profile.conditions.filter(
    condition => condition !== 'none',
  );
  const sentences = [];
  if (
    conditions.length > 0 &&
    getConflictingConditions(content, conditions).length === 0
  ) {
    sentences.push(
      t('programme:reasons.suitsConditions', {
        conditions: formatConditions(conditions),
      }),
    );
  }
  if ((content.durationSec ?? 0) <= profile.sessionMinutes * 60) {
    sentences.push(
      t('programme:reasons.fitsMinutes', {count: profile.sessionMinutes}),
    );
  }
  return sentences;
}

/** The most serious reason not to do `content`, or null if it suits the member. */
export function getSuitabilityWarning(
  content: ContentItem,
  profile: Profile,
  care?: CareState,
): string | null {
  const conditions = getConflictingConditions(content, profile.conditions);
  if (conditions.length > 0) {
    return t('programme:warning.conditions', {
      conditions: formatConditions(conditions),
    });
  }
  const affectedAreas: (string | null)[] = [
    content.disciplineId,
    ...content.contraindications,
  ];
  const areas = formatPainAreas(
    care?.painfulAreas.filter(area => affectedAreas.includes(area)) ?? [],
  );
  if (areas) {
    return t('programme:warning.painfulAreas', {areas});
  }
  const maxLevel =
    care?.hasOpenFlag || care?.doctorFirstReason ? 'beginner' : profile.level;
  return LEVELS.indexOf(content.level) > LEVELS.indexOf(maxLevel)
    ? t('programme:warning.level')
    : null;
}
