import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CareState, FollowUpAnswer} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOutbox, useOutboxEntries} from '../../../hooks/useOutbox';
import {useTheme} from '../../../themes/useTheme';
import {formatPainAreas} from '../../../utils/programme';
import {showToast} from '../../../utils/toast';

const ANSWERS: FollowUpAnswer[] = ['better', 'same', 'worse'];

/** The next-day question about `flag`. After "worse", advice stays until it is dismissed. */
export function FollowUpCard({flag}: {flag: CareState['followUpQuestion']}) {
  const {t} = useTranslation(['home', 'common']);
  const {isLargeText} = useTheme();
  const isOnline = useIsOnline();
  const answers = useOutbox('answerFollowUp');
  const [isAdviceVisible, setIsAdviceVisible] = useState(false);
  const isRefused = useOutboxEntries('answerFollowUp').some(
    entry => entry.errorCode !== null,
  );
  // Discarding a refused answer brings `flag` back. In neither case is the coach being told.
  const coachStatus =
    isRefused || flag
      ? ''
      : t(`followUp.worse.${isOnline ? 'coachOnline' : 'coachOffline'}`);
  const advice = t('followUp.worse.message', {coachStatus}).trim();
  useAnnouncement(isAdviceVisible ? advice : null);

  function sendAnswer(flagId: string, answer: FollowUpAnswer): void {
    answers.enqueue({flagId, answer});
    if (answer === 'worse') {
      setIsAdviceVisible(true);
    } else {
      showToast(t(`followUp.thanks.${answer}`));
    }
  }

  if (isAdviceVisible) {
    return (
      <NoticeBanner
        tone="warning"
        icon={HeartHandshake}
        title={t('followUp.worse.title')}
        message={advice}>
        <Button
          isSmall
          variant="outline"
          label={t('common:actions.close')}
          onPress={() => setIsAdviceVisible(false)}
        />
      </NoticeBanner>
    );
  }
  if (!flag) {
    return null;
  }
  const area = formatPainAreas(flag.painArea ? [flag.painArea] : []);
  return (
    <Card outlineColor="primary" className="gap-3">
      <View className="gap-1">
        <Text variant="subheading" role="heading">
          {area
            ? t('followUp.title.area', {area})
            : t(`followUp.title.${flag.kind}`)}
        </Text>
        <Text color="textSecondary">{t(`followUp.message.${flag.kind}`)}</Text>
      </View>
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row flex-wrap'}`}>
        {ANSWERS.map(answer => (
          <Button
            key={answer}
            isSmall
            variant="outline"
            label={t(`followUp.answers.${answer}`)}
            onPress={() => sendAnswer(flag.id, answer)}
            className="grow"
          />
        ))}
      </View>
    </Card>
  );
}
