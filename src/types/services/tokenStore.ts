import type { Credentials } from '../account';

/** Every method rejects when the keychain is unavailable. */
export interface TokenStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
