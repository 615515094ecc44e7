export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
