import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {Plan} from '../../../native/purchases/Purchases';
import type {Checkout} from '../useCheckout';

interface CheckoutButtonProps {
  plan: Plan;
  checkout: Checkout;
}

export function CheckoutButton({plan, checkout}: CheckoutButtonProps) {
  const {t} = useTranslation('billing');
  const {payment, confirmation, restoration, unconfirmedPurchase} = checkout;

  function getLabel(): string {
    if (confirmation.isPending) {
      return t('paywall.confirming');
    }
    if (payment.isPending) {
      return t('paywall.purchasing');
    }
    if (unconfirmedPurchase) {
      return t('paywall.confirmAgain');
    }
    return t('paywall.subscribe', {
      price: plan.displayPrice,
      period: t(`periods.${plan.period}`),
    });
  }

  return (
    <Button
      label={getLabel()}
      isBusy={payment.isPending || confirmation.isPending}
      isDisabled={restoration.isPending || payment.data?.outcome === 'pending'}
      onPress={() =>
        unconfirmedPurchase
          ? confirmation.mutate(unconfirmedPurchase)
          : checkout.buy(plan.productId)
      }
    />
  );
}
