export interface Account {
  /** GitHub's numeric user ID, which survives a change of `login`. */
  id: number;
  login: string;
  avatarUrl: string;
  scopes: string[];
  connectedAt: number;
}

/** Stored only in the keychain. Never pass it to Redux, SQLite or an error. */
export interface Credentials {
  accessToken: string;
  /** Present when the OAuth app issues tokens that expire. */
  refreshToken?: string;
  /** The expiry of `accessToken` on the device's clock. */
  expiresAt?: number;
  /** The user supplied the token and may use it elsewhere, so the app never revokes it. */
  isPasted?: boolean;
}

/** `skipped` is the result for a pasted token. */
export type RevocationResult = 'revoked' | 'failed' | 'skipped';
