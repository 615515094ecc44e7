import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RestoreNotice} from '../../components/billing/RestoreNotice';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenTitle} from '../../components/ScreenTitle';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useEntitlementCheck} from '../../hooks/billingQueries';
import {useCatalogueItem} from '../../hooks/contentQueries';
import {usePlansQuery} from '../../hooks/purchaseQueries';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {showToast} from '../../utils/toast';
import {BenefitList} from './components/BenefitList';
import {PaywallLayout} from './components/PaywallLayout';
import {PaywallLinks} from './components/PaywallLinks';
import {PlanForm} from './components/PlanForm';
import {PlansFallback} from './components/PlansFallback';
import {useCheckout} from './useCheckout';
import {useResumeContent} from './useResumeContent';

export function PaywallScreen({route}: RootScreenProps<'Paywall'>) {
  const {t} = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const item = useCatalogueItem(route.params?.contentId ?? null);
  const plansQuery = usePlansQuery();
  const checkout = useCheckout();
  const resumeContent = useResumeContent(item);

  // A purchase, a restore, an approved payment and a fresh check all end here.
  const isUnlocked = useEntitlementCheck();
  const handleUnlock = useEffectEvent(() => {
    const isRestored = !checkout.restoration.isIdle;
    showToast(t(isRestored ? 'restore.restored.title' : 'paywall.unlocked'));
    resumeContent();
  });
  useEffect(() => {
    if (isUnlocked && isFocused) {
      handleUnlock();
    }
  }, [isUnlocked, isFocused]);

  if (!isOnline) {
    const isPaid = checkout.payment.data?.outcome === 'purchased';
    return (
      <ScrollScreen header={<NavigationHeader dismissal="close" />}>
        <Card>
          <EmptyState
            scene="offline"
            title={t('common:offline.title')}
            message={t(
              isPaid ? 'paywall.offlineAfterPayment' : 'paywall.offline',
            )}
          />
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <PaywallLayout>
      <View className="gap-1 px-1">
        <ScreenTitle variant="title">{t('premium')}</ScreenTitle>
        {item && (
          <Text variant="label" color="textSecondary">
            {t('paywall.unlocks', {title: item.title})}
          </Text>
        )}
        <BenefitList />
      </View>
      {plansQuery.data ? (
        <PlanForm plans={plansQuery.data} checkout={checkout} />
      ) : (
        <>
          <PlansFallback query={plansQuery} />
          <RestoreNotice restoration={checkout.restoration} />
        </>
      )}
      <PaywallLinks checkout={checkout} />
    </PaywallLayout>
  );
}
