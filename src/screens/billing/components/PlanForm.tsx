import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RestoreNotice} from '../../../components/billing/RestoreNotice';
import {Text} from '../../../components/Text';
import type {Plan} from '../../../native/purchases/Purchases';
import {getSavingPercent, sortByMonthlyPrice} from '../plans';
import type {Checkout} from '../useCheckout';
import {CheckoutButton} from './CheckoutButton';
import {PlanOption} from './PlanOption';
import {PurchaseNotice} from './PurchaseNotice';

interface PlanFormProps {
  plans: Plan[];
  checkout: Checkout;
}

export function PlanForm({plans, checkout}: PlanFormProps) {
  const {t} = useTranslation('billing');
  const [selectedId, setSelectedId] = useState<string>();
  const sortedPlans = sortByMonthlyPrice(plans);
  const selectedPlan =
    plans.find(({productId}) => productId === selectedId) ?? sortedPlans[0];
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans')} className="gap-2">
        {sortedPlans.map(plan => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isBusy}
            onPress={() => setSelectedId(plan.productId)}
          />
        ))}
      </View>
      <Text variant="label" color="textSecondary" className="px-1">
        {t('paywall.renewalTerms', {
          price: selectedPlan.displayPrice,
          period: t(`periods.${selectedPlan.period}`),
        })}
      </Text>
      <PurchaseNotice checkout={checkout} />
      <RestoreNotice restoration={checkout.restoration} />
      <CheckoutButton plan={selectedPlan} checkout={checkout} />
    </>
  );
}
