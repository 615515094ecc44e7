import type {FollowUpInput} from '../api/programme';

/** From this rating, the member is asked where it hurts. */
export const MIN_MODERATE_PAIN = 4;
/** From this rating, the server raises a pain flag. */
export const MIN_FLAGGED_PAIN = 7;

export function reopensFlag({answer}: FollowUpInput): boolean {
  return answer === 'worse';
}
