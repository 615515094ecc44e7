import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LevelOffer} from '../../../api/programme';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useAnswerLevelOffer} from '../../../hooks/programmeQueries';
import {showToast} from '../../../utils/toast';

export function LevelOfferCard({offer}: {offer: LevelOffer}) {
  const {t} = useTranslation(['home', 'common']);
  const {direction, level} = offer;
  const {mutate, isPending, variables} = useAnswerLevelOffer(({accepted}) =>
    showToast(
      t(accepted ? `levelOffer.${direction}.accepted` : 'levelOffer.declined'),
    ),
  );

  function getButtonProps(accepted: boolean) {
    const isSending = isPending && variables.accepted === accepted;
    return {
      isSmall: true,
      isBusy: isSending,
      isDisabled: isPending && !isSending,
      onPress: () => mutate({level, accepted}),
    };
  }

  return (
    <Card outlineColor="primary" className="gap-3">
      <View className="gap-1">
        <Text variant="subheading" role="heading">
          {t(`levelOffer.${direction}.title`)}
        </Text>
        <Text color="textSecondary">
          {t(`levelOffer.${direction}.message`, {
            level: t(`common:levels.${level}`),
          })}
        </Text>
      </View>
      <AdaptiveRow>
        <Button
          variant="outline"
          label={t('levelOffer.decline')}
          {...getButtonProps(false)}
        />
        <Button
          label={t(`levelOffer.${direction}.accept`)}
          {...getButtonProps(true)}
        />
      </AdaptiveRow>
    </Card>
  );
}
