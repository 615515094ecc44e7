import type {TokenStorage} from '../../../src/native/tokenStorage/TokenStorage';

const STORAGE_KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  save: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
