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
}
