import {useNavigation} from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../../components/SettingsRow';
import {useEntitlementQuery} from '../../../hooks/billingQueries';

export function SubscriptionRow() {
  const {t} = useTranslation('billing');
  const {navigate} = useNavigation();
  const {data: entitlement} = useEntitlementQuery();
  return (
    <SettingsRow
      icon={Star}
      label={t('subscription.title')}
      value={
        entitlement &&
        t(
          entitlement.active
            ? 'subscription.premiumValue'
            : 'subscription.freeValue',
        )
      }
      onPress={() => navigate('Subscription')}
    />
  );
}
