import type {StoreAccountStorage} from '../../purchases/FakePurchases';

const COOKIE_PREFIX = 'fakeStoreAccount=';
const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** The app uses no cookie, so clearing its storage, as a reinstall does, keeps this one. */
export const cookieAccountStorage: StoreAccountStorage = {
  async load() {
    const cookie = document.cookie
      .split('; ')
      .find(entry => entry.startsWith(COOKIE_PREFIX));
    return cookie
      ? decodeURIComponent(cookie.slice(COOKIE_PREFIX.length))
      : null;
  },
  async save(value) {
    document.cookie = `${COOKIE_PREFIX}${encodeURIComponent(value)}; path=/; max-age=${MAX_AGE_SECONDS}`;
  },
};
