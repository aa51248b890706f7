import type { KeyValueStorage } from '../../src/services/createSettingsStore';
import type { Credentials } from '../../src/types/account';
import type { TokenStore } from '../../src/types/services/tokenStore';

export class FakeKeychain implements TokenStore {
  isAvailable = true;

  constructor(private readonly storage: KeyValueStorage) {}

  async readCredentials(): Promise<Credentials | null> {
    return JSON.parse((await this.getStorage().getItem('credentials')) ?? 'null');
  }

  async writeCredentials(credentials: Credentials): Promise<void> {
    await this.getStorage().setItem('credentials', JSON.stringify(credentials));
  }

  async deleteCredentials(): Promise<void> {
    await this.getStorage().clear();
  }

  private getStorage(): KeyValueStorage {
    if (!this.isAvailable) {
      throw new Error('The keychain is unavailable.');
    }
    return this.storage;
  }
}
