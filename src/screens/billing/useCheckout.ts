import {useMutation} from '@tanstack/react-query';
import {isTransientError} from '../../api/errors';
import {
  useConfirmPurchase,
  useRestoreMutation,
} from '../../hooks/purchaseQueries';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../native/services';

export type Checkout = ReturnType<typeof useCheckout>;

/** Buying and restoring, one at a time. A purchase is paid in the store, then confirmed by the server. */
export function useCheckout() {
  const {purchases} = useServices();
  const user = useCurrentUser();
  const restoration = useRestoreMutation();
  const confirmation = useMutation({mutationFn: useConfirmPurchase()});
  const payment = useMutation({
    mutationFn: (productId: string) => purchases.buy(productId, user.id),
    onSuccess(result) {
      if (result.outcome === 'purchased') {
        confirmation.mutate(result.purchase);
      }
    },
  });
  const mutations = [payment, confirmation, restoration];

  function clearResults(): void {
    mutations.forEach(mutation => mutation.reset());
  }

  return {
    payment,
    confirmation,
    restoration,
    isBusy: mutations.some(mutation => mutation.isPending),
    /** A paid purchase that the server has yet to record. It is sent again, not bought again. */
    unconfirmedPurchase: isTransientError(confirmation.error)
      ? confirmation.variables
      : undefined,
    buy(productId: string): void {
      clearResults();
      payment.mutate(productId);
    },
    restore(): void {
      clearResults();
      restoration.mutate();
    },
  };
}
