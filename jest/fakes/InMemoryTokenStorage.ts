import type {
  Tokens,
  TokenStorage,
} from '../../src/native/tokenStorage/TokenStorage';

export class InMemoryTokenStorage implements TokenStorage {
  tokens: Tokens | null = null;

  async load() {
    return this.tokens;
  }

  async save(tokens: Tokens) {
    this.tokens = tokens;
  }

  async clear() {
    this.tokens = null;
  }
}
