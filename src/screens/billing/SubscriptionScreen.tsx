import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RestoreRow} from '../../components/billing/RestoreRow';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {useEntitlementQuery} from '../../hooks/billingQueries';
import {FreePlanCard} from './components/FreePlanCard';
import {PlanCardSkeleton} from './components/PlanCardSkeleton';
import {PremiumPlanCard} from './components/PremiumPlanCard';
import {StoreLinkRow} from './components/StoreLinkRow';

export function SubscriptionScreen() {
  const {t} = useTranslation('billing');
  const query = useEntitlementQuery();
  const entitlement = query.data;
  return (
    <ScrollScreen header={<NavigationHeader title={t('subscription.title')} />}>
      <StaleDataBanner query={query} />
      {!entitlement && (
        <QueryFallback
          query={query}
          errorTitle={t('subscription.loadError')}
          skeleton={<PlanCardSkeleton />}
        />
      )}
      {entitlement?.active && <PremiumPlanCard entitlement={entitlement} />}
      {entitlement?.active === false && (
        <FreePlanCard hasLapsed={entitlement.expiresAt !== null} />
      )}
      <View className="gap-2">
        {entitlement?.store && <StoreLinkRow store={entitlement.store} />}
        <RestoreRow />
      </View>
      {entitlement?.active && entitlement.willRenew && (
        <Text variant="label" color="textSecondary" className="px-1">
          {t('subscription.cancellation')}
        </Text>
      )}
    </ScrollScreen>
  );
}
