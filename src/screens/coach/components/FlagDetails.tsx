import {useTranslation} from 'react-i18next';
import type {MemberFlag} from '../../../api/coach';
import {Text} from '../../../components/Text';
import {
  formatFlagContext,
  formatFollowUp,
  formatTimeInSentence,
} from '../formatting';

/** Where it hurt, after which session, when, and how the member felt the next day. */
export function FlagDetails({flag}: {flag: MemberFlag}) {
  const {t} = useTranslation('coach');
  const context = formatFlagContext(flag);
  const followUp = formatFollowUp(flag);
  return (
    <>
      {context !== '' && <Text variant="label">{context}</Text>}
      <Text variant="label" color="textSecondary">
        {t('flag.raised', {time: formatTimeInSentence(flag.createdAt)})}
      </Text>
      {followUp && (
        <Text
          variant="label"
          weight="medium"
          color={flag.followUpAnswer === 'worse' ? 'danger' : 'textPrimary'}>
          {followUp}
        </Text>
      )}
    </>
  );
}
