import type {Tokens, TokenStorage} from '../native/tokenStorage/TokenStorage';
import {ApiError} from './errors';

interface TokenManagerOptions {
  storage: TokenStorage;
  requestRefresh(refreshToken: string): Promise<Tokens>;
  onRefreshRejected(): void;
}

/** Holds the signed-in user's tokens, and runs one refresh at a time. */
export class TokenManager {
  /** Increases at each sign-in and sign-out, to identify requests made for an earlier user. */
  generation = 0;
  private tokens?: Promise<Tokens | null>;
  private pendingRefresh?: Promise<void>;

  constructor(private readonly options: TokenManagerOptions) {}

  getTokens(): Promise<Tokens | null> {
    this.tokens ??= this.options.storage.load().catch(() => {
      // A locked keychain fails only until the phone is unlocked, so the next call reads it again.
      this.tokens = undefined;
      throw new ApiError('token_storage_error');
    });
    return this.tokens;
  }

  async replaceTokens(tokens: Tokens | null): Promise<void> {
    this.generation += 1;
    await this.storeTokens(tokens);
  }

  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.runRefresh().finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  private async storeTokens(tokens: Tokens | null): Promise<void> {
    const {storage} = this.options;
    this.tokens = Promise.resolve(tokens);
    await (tokens ? storage.save(tokens) : storage.clear());
  }

  private async runRefresh(): Promise<void> {
    const {generation} = this;
    const tokens = await this.getTokens();
    if (generation !== this.generation) {
      throw new ApiError('cancelled');
    }
    try {
      const {accessToken, refreshToken} = await this.options.requestRefresh(
        tokens?.refreshToken ?? '',
      );
      await this.storeTokens({accessToken, refreshToken});
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        this.options.onRefreshRejected();
      }
      throw error;
    }
  }
}
