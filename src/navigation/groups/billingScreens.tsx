export type BillingParamList = {
  Paywall: {contentId?: string} | undefined;
  Subscription: undefined;
};

export const billingScreens = <></>;
