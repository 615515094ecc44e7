import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CareState, FollowUpAnswer} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {useAnswerFollowUp} from '../../../hooks/programmeQueries';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useTheme} from '../../../themes/useTheme';
import {formatPainAreas} from '../../../utils/programme';
import {showToast} from '../../../utils/toast';

const ANSWERS: FollowUpAnswer[] = ['better', 'same', 'worse'];

/** The next-day question about `flag`. After "worse", advice stays until it is dismissed. */
export function FollowUpCard({flag}: {flag: CareState['followUpQuestion']}) {
  const {t} = useTranslation(['home', 'common']);
  const {isLargeText} = useTheme();
  const {mutate, reset, isPending, isSuccess, variables} = useAnswerFollowUp();
  const isWorse = isSuccess && variables.answer === 'worse';
  useAnnouncement(isWorse ? t('followUp.worse.message') : null);

  function sendAnswer(flagId: string, answer: FollowUpAnswer): void {
    mutate(
      {flagId, answer},
      {
        onSuccess: () =>
          answer !== 'worse' && showToast(t(`followUp.thanks.${answer}`)),
      },
    );
  }

  if (isWorse) {
    return (
      <NoticeBanner
        tone="warning"
        icon={HeartHandshake}
        title={t('followUp.worse.title')}
        message={t('followUp.worse.message')}>
        <Button
          isSmall
          variant="outline"
          label={t('common:actions.close')}
          onPress={reset}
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
            isDisabled={isPending}
            onPress={() => sendAnswer(flag.id, answer)}
            className="grow"
          />
        ))}
      </View>
    </Card>
  );
}
