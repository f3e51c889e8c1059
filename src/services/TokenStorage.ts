export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

/** Encrypted storage for the tokens of the signed-in user. */
export interface TokenStorage {
  /** Resolves to null when no user is signed in. */
  loadTokens(): Promise<AuthTokens | null>;
  saveTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
