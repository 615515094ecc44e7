import * as Keychain from 'react-native-keychain';
import type {StoreAccountStorage} from './FakePurchases';

const service = 'com.goodstead.app.fakeStore';

/** iOS keeps keychain items when the app is uninstalled. Android deletes them. */
export const keychainAccountStorage: StoreAccountStorage = {
  async load() {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async save(value) {
    await Keychain.setGenericPassword('account', value, {service});
  },
};
