import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOutbox, useOutboxEntries} from '../hooks/useOutbox';
import {Button} from './Button';
import {NoticeBanner} from './NoticeBanner';

/** Shows that the server refused a session log, a report of feeling unwell, a next-day answer or a check result. */
export function UnsentSessionBanner() {
  const {t} = useTranslation(['player', 'common']);
  const {retry, discard} = useOutbox('saveSessionLog');
  const refusedEntries = [
    ...useOutboxEntries('saveSessionLog'),
    ...useOutboxEntries('reportUnwell'),
    ...useOutboxEntries('answerFollowUp'),
    ...useOutboxEntries('saveFitnessTestResult'),
  ].filter(entry => entry.errorCode !== null);

  if (refusedEntries.length === 0) {
    return null;
  }
  return (
    <NoticeBanner
      tone="danger"
      title={t('unsent.title')}
      message={t('unsent.message')}>
      <View className="w-full flex-row flex-wrap gap-2">
        <Button
          isSmall
          label={t('common:actions.retry')}
          onPress={() => refusedEntries.forEach(entry => retry(entry.id))}
        />
        <Button
          isSmall
          variant="dangerOutline"
          label={t('unsent.discard')}
          onPress={() => refusedEntries.forEach(entry => discard(entry.id))}
        />
      </View>
    </NoticeBanner>
  );
}
