import {useTranslation} from 'react-i18next';
import {AnnouncedNotice} from '../../../components/billing/AnnouncedNotice';
import {
  getErrorCodeMessage,
  getErrorMessage,
} from '../../../utils/errorMessages';
import type {Checkout} from '../useCheckout';

/** Says why the last purchase did not unlock Premium. */
export function PurchaseNotice({checkout}: {checkout: Checkout}) {
  const {t} = useTranslation('billing');
  const {payment, confirmation, unconfirmedPurchase} = checkout;
  const outcome = payment.data?.outcome;

  if (unconfirmedPurchase) {
    return (
      <AnnouncedNotice
        tone="warning"
        {...t('outcomes.unconfirmed', {returnObjects: true})}
      />
    );
  }
  if (confirmation.isError || confirmation.data?.active === false) {
    return (
      <AnnouncedNotice
        tone="danger"
        title={t('outcomes.refusedTitle')}
        message={
          confirmation.isError
            ? getErrorMessage(confirmation.error)
            : getErrorCodeMessage('purchase_inactive')
        }
      />
    );
  }
  if (!outcome || outcome === 'purchased') {
    return null;
  }
  return (
    <AnnouncedNotice
      tone={outcome === 'failed' ? 'danger' : 'information'}
      {...t(`outcomes.${outcome}`, {returnObjects: true})}
    />
  );
}
