import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';
import {MIN_FLAGGED_PAIN} from '../../../utils/pain';
import {formatSessionDetails} from '../../../utils/programme';
import {type DraftRow, isSwapped} from '../programmeDraft';

function getOrigin(row: DraftRow) {
  if (!row.session) {
    return 'added';
  }
  if (isSwapped(row)) {
    return 'swapped';
  }
  return row.session.source === 'coach' ? 'coach' : null;
}

/** The member's ratings of a session, or else its length, discipline and origin. */
export function SessionDetails({row}: {row: DraftRow}) {
  const {t} = useTranslation('coach');
  const {effort = null, pain = null} = row.session ?? {};
  const origin = getOrigin(row);

  if (effort !== null || pain !== null) {
    const isSevere = pain !== null && pain >= MIN_FLAGGED_PAIN;
    return (
      <Text
        variant="label"
        weight={isSevere ? 'semibold' : 'regular'}
        color={isSevere ? 'danger' : 'textSecondary'}>
        {joinDetails(
          effort !== null && t('rating.effort', {effort}),
          pain !== null && t('rating.pain', {pain}),
        )}
      </Text>
    );
  }
  return (
    <>
      <Text variant="label" color="textSecondary">
        {formatSessionDetails(row.video)}
      </Text>
      {origin && (
        <Text variant="caption" weight="medium" color="primary">
          {t(`programme.origin.${origin}`)}
        </Text>
      )}
    </>
  );
}
