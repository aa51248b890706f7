/** A `protected` item needs biometrics or the passcode. A `standard` item never prompts. */
export const KEYCHAIN_ITEMS = ['standard', 'protected'] as const;

export type KeychainItem = (typeof KEYCHAIN_ITEMS)[number];

/** The prompt of the protected item was canceled or failed. */
export class AuthenticationError extends Error {
  constructor() {
    super('The user did not authenticate for the protected keychain item.');
    this.name = 'AuthenticationError';
  }
}

/** A rejection other than AuthenticationError means that the keychain is unavailable. */
export interface Keychain {
  /** Prompts when `item` is `protected` and exists. */
  readItem(item: KeychainItem): Promise<string | null>;
  /** On Android, can prompt when `item` is `protected`. */
  writeItem(item: KeychainItem, value: string): Promise<void>;
  /** Never prompts. */
  deleteItem(item: KeychainItem): Promise<void>;
}
