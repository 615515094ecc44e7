import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Entitlement} from '../../../api/billing';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {SceneImage} from '../../../components/SceneImage';
import {Text} from '../../../components/Text';
import {BenefitList} from './BenefitList';

export function PremiumPlanCard({entitlement}: {entitlement: Entitlement}) {
  const {t} = useTranslation('billing');
  const {productId, expiresAt, willRenew} = entitlement;
  const period = productId?.endsWith('.yearly') ? 'year' : 'month';
  return (
    <Card className="gap-2">
      <SceneImage scene="premium" height={130} />
      <Text variant="heading">{t('premium')}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="bodyStrong">
          {t('subscription.plan', {name: t(`planNames.${period}`)})}
        </Text>
        <Badge tone="success" icon={Check} label={t('subscription.active')} />
      </View>
      {expiresAt && (
        <Text color="textSecondary">
          {t(willRenew ? 'subscription.renews' : 'subscription.ends', {
            date: dayjs(expiresAt).format('D MMMM YYYY'),
          })}
        </Text>
      )}
      <Divider />
      <BenefitList />
    </Card>
  );
}
