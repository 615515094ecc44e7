import {PaywallScreen} from '../../screens/billing/PaywallScreen';
import {SubscriptionScreen} from '../../screens/billing/SubscriptionScreen';
import {Stack} from '../navigators';

export type BillingParamList = {
  Paywall: {contentId?: string} | undefined;
  Subscription: undefined;
};

export const billingScreens = (
  <>
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{animation: 'slide_from_bottom'}}
    />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </>
);
