import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {SettingsRow} from '../../../components/SettingsRow';
import type {Store} from '../../../native/purchases/Purchases';
import {showErrorToast} from '../../../utils/toast';

const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** `store` is the one that bills the member, which need not be this phone's. */
export function StoreLinkRow({store}: {store: Store}) {
  const {t} = useTranslation('billing');
  return (
    <SettingsRow
      icon={ExternalLink}
      label={t(`subscription.manage.${store}`)}
      description={t('subscription.manageDescription')}
      onPress={() =>
        Linking.openURL(MANAGEMENT_URLS[store]).catch(showErrorToast)
      }
    />
  );
}
