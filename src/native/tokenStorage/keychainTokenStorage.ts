import * as Keychain from 'react-native-keychain';
import type {TokenStorage} from './TokenStorage';

const service = 'com.goodstead.app.tokens';

export const keychainTokenStorage: TokenStorage = {
  async load() {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async save(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Readable while the screen is locked, for background audio, and never restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
