import type {Plan} from '../../native/purchases/Purchases';

function getMonthlyPrice({price, period}: Plan): number {
  return period === 'year' ? price / 12 : price;
}

export function formatMonthlyPrice(plan: Plan): string {
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: plan.currencyCode,
  }).format(getMonthlyPrice(plan));
}

/** The saving against the dearest of `plans`, rounded down so that it is never overstated. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const highestPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / highestPrice));
}

export function sortByMonthlyPrice(plans: Plan[]): Plan[] {
  return [...plans].sort(
    (first, second) => getMonthlyPrice(first) - getMonthlyPrice(second),
  );
}
