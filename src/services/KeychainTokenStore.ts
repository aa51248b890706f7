import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { Credentials } from '../types/account';
import {
  AuthenticationError,
  KEYCHAIN_ITEMS,
  type Keychain,
  type KeychainItem,
} from '../types/services/keychain';
import type { LoadResult, TokenStore } from '../types/services/tokenStore';

export class KeychainTokenStore implements TokenStore {
  private readonly mutex = new Mutex();
  /** Undefined until the first load, write or deletion. */
  private credentials: Credentials | null | undefined;
  private isProtected = false;
  private isSuspended = false;
  private isWritePending = false;

  constructor(private readonly keychain: Keychain) {}

  setProtection(isProtected: boolean): void {
    this.isProtected = isProtected;
  }

  changeProtection(isProtected: boolean, saveSetting: () => Promise<boolean>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storeCredentials(getItem(isProtected));
      if (await saveSetting()) {
        this.isProtected = isProtected;
      }
      await this.deleteUnusedItem();
    });
  }

  loadCredentials(): Promise<LoadResult> {
    return this.mutex.runExclusive(async () => {
      try {
        const json = await this.keychain.readItem(getItem(this.isProtected));
        if (this.credentials === undefined) {
          this.credentials = json === null ? null : JSON.parse(json);
        }
        await this.deleteUnusedItem();
        return json === null ? 'missing' : 'loaded';
      } catch (error) {
        return error instanceof AuthenticationError ? 'denied' : 'unavailable';
      }
    });
  }

  async readCredentials(): Promise<Credentials | null> {
    if (this.credentials === undefined && !this.isProtected) {
      await this.loadCredentials();
    }
    return this.credentials ?? null;
  }

  writeCredentials(credentials: Credentials): Promise<void> {
    this.credentials = credentials;
    this.isWritePending = true;
    return this.flushPendingWrite();
  }

  async deleteCredentials(): Promise<void> {
    this.credentials = null;
    await this.mutex.runExclusive(() =>
      Promise.all(KEYCHAIN_ITEMS.map(item => this.keychain.deleteItem(item))),
    );
  }

  suspendWrites(): void {
    this.isSuspended = true;
  }

  resumeWrites(): Promise<void> {
    this.isSuspended = false;
    return this.flushPendingWrite().catch(noop);
  }

  areWritesSuspended(): boolean {
    return this.isProtected && this.isSuspended;
  }

  private flushPendingWrite(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isWritePending || this.areWritesSuspended()) {
        return;
      }
      this.isWritePending = false;
      try {
        await this.storeCredentials(getItem(this.isProtected));
      } catch (error) {
        this.isWritePending = true;
        if (!(error instanceof AuthenticationError)) {
          throw error;
        }
      }
    });
  }

  private storeCredentials(item: KeychainItem): Promise<void> {
    return this.credentials
      ? this.keychain.writeItem(item, JSON.stringify(this.credentials))
      : this.keychain.deleteItem(item);
  }

  /** A failure is ignored, because every load repeats the deletion. */
  private deleteUnusedItem(): Promise<void> {
    return this.keychain.deleteItem(getItem(!this.isProtected)).catch(noop);
  }
}

function getItem(isProtected: boolean): KeychainItem {
  return isProtected ? 'protected' : 'standard';
}
