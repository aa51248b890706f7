import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { device, environment } from './environment';

/** Leaves the device with a connected account and the lock on. Returns the access token. */
export async function storeLockedAccount(lockTimeoutSec = 0) {
  const accessToken = await storeConnectedAccount(environment);
  const { settingsStore, tokenStore } = device.createServices();
  await tokenStore.loadCredentials();
  await tokenStore.changeProtection(true, async () => true);
  await settingsStore.writeSettings({ ...DEFAULT_SETTINGS, lockEnabled: true, lockTimeoutSec });
  return accessToken;
}
