import type { KeyValueStorage } from '../../src/services/createSettingsStore';
import type { Credentials } from '../../src/types/account';
import {
  AuthenticationError,
  KEYCHAIN_ITEMS,
  type Keychain,
  type KeychainItem,
} from '../../src/types/services/keychain';
import type { FakeBiometrics } from './FakeBiometrics';

export class FakeKeychain implements Keychain {
  isAvailable = true;
  /** Android's behavior once the last authentication is more than 5 seconds old. */
  promptsOnProtectedWrite = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly biometrics: FakeBiometrics,
  ) {}

  async readItem(item: KeychainItem): Promise<string | null> {
    this.assertAvailable();
    const value = await this.getValue(item);
    if (item === 'protected' && value !== null) {
      await this.requireAuthentication();
    }
    return value;
  }

  async writeItem(item: KeychainItem, value: string): Promise<void> {
    this.assertAvailable();
    if (item === 'protected' && this.promptsOnProtectedWrite) {
      await this.requireAuthentication();
    }
    await this.storage.setItem(item, value);
  }

  async deleteItem(item: KeychainItem): Promise<void> {
    this.assertAvailable();
    await this.storage.setItem(item, '');
  }

  /** For assertions: the credentials in either item, with no prompt. */
  async readCredentials(): Promise<Credentials | null> {
    const json = (await this.getValue('protected')) ?? (await this.getValue('standard'));
    return JSON.parse(json ?? 'null');
  }

  /** For assertions: the items that hold a value. */
  async listItems(): Promise<KeychainItem[]> {
    const values = await Promise.all(KEYCHAIN_ITEMS.map(item => this.getValue(item)));
    return KEYCHAIN_ITEMS.filter((_item, index) => values[index] !== null);
  }

  /** KeyValueStorage cannot remove one key, so an empty value is a deleted item. */
  private async getValue(item: KeychainItem): Promise<string | null> {
    return (await this.storage.getItem(item)) || null;
  }

  private async requireAuthentication(): Promise<void> {
    if (!(await this.biometrics.authenticateUser())) {
      throw new AuthenticationError();
    }
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('The keychain is unavailable.');
    }
  }
}
