import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {openLegalPage} from '../../../utils/legalPages';
import type {Checkout} from '../useCheckout';
import {TextLink} from './TextLink';

export function PaywallLinks({checkout}: {checkout: Checkout}) {
  const {t} = useTranslation('billing');
  return (
    <View className="-mt-1 flex-row flex-wrap justify-around">
      <TextLink
        role="button"
        label={t(
          checkout.restoration.isPending
            ? 'restore.checking'
            : 'restore.action',
        )}
        isDisabled={checkout.isBusy}
        onPress={checkout.restore}
      />
      <TextLink
        label={t('paywall.terms')}
        onPress={() => openLegalPage('terms')}
      />
      <TextLink
        label={t('paywall.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
    </View>
  );
}
