import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SceneImage} from '../../../components/SceneImage';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {BenefitList} from './BenefitList';

export function FreePlanCard({hasLapsed}: {hasLapsed: boolean}) {
  const {t} = useTranslation('billing');
  const {navigate} = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Card className="gap-2">
      <SceneImage scene="premium" height={130} />
      <Text variant="heading">{t('subscription.freeTitle')}</Text>
      <Text color="textSecondary">
        {t(
          hasLapsed ? 'subscription.endedMessage' : 'subscription.freeMessage',
        )}
      </Text>
      <BenefitList />
      <Button
        label={t('subscription.seePlans')}
        isDisabled={!isOnline}
        onPress={() => navigate('Paywall')}
      />
    </Card>
  );
}
