import {Alert, DevSettings} from 'react-native';
import {type FakePurchases, STORE_MODES, type StoreMode} from './FakePurchases';

/** Adds the fake store's controls to React Native's developer menu. */
export function addStoreMenuItems(purchases: FakePurchases): void {
  for (const [mode, label] of Object.entries(STORE_MODES)) {
    DevSettings.addMenuItem(`Store: ${label}`, () =>
      purchases.setMode(mode as StoreMode),
    );
  }
  DevSettings.addMenuItem('Store: Approve the pending payment', () =>
    purchases.approvePendingPayment(),
  );
  DevSettings.addMenuItem('Store: Show the charge count', async () =>
    Alert.alert(`Charges: ${await purchases.getChargeCount()}`),
  );
  DevSettings.addMenuItem('Store: Reset the account', () =>
    purchases.resetAccount(),
  );
}
