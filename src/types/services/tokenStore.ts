import type { Credentials } from '../account';

/** `denied`: the prompt was canceled or failed. `unavailable`: the keychain itself failed. */
export type LoadResult = 'loaded' | 'missing' | 'denied' | 'unavailable';

/** The credentials in the keychain, and their copy in memory. */
export interface TokenStore {
  /** Declares at launch which keychain item holds the credentials. */
  setProtection(isProtected: boolean): void;
  /**
   * Moves the credentials to the other keychain item. Both items exist while `saveSetting` runs, so
   * an interruption loses nothing. When it resolves with false, the move is undone.
   */
  changeProtection(isProtected: boolean, saveSetting: () => Promise<boolean>): Promise<void>;
  /** Reads the keychain into memory. Prompts when protected credentials exist. */
  loadCredentials(): Promise<LoadResult>;
  /** Never prompts, so protected credentials are null until they are loaded. */
  readCredentials(): Promise<Credentials | null>;
  /**
   * Replaces the copy in memory at once. A keychain write that is suspended or fails stays pending
   * until `resumeWrites`. Rejects when the keychain is unavailable.
   */
  writeCredentials(credentials: Credentials): Promise<void>;
  /** Clears the copy in memory at once. Rejects when the keychain is unavailable. */
  deleteCredentials(): Promise<void>;
  /** Called when the app locks, because a protected write can prompt. */
  suspendWrites(): void;
  /** Also retries a pending write. Never rejects. */
  resumeWrites(): Promise<void>;
  areWritesSuspended(): boolean;
}
