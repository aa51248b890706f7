import { noop } from 'es-toolkit';
import type { Services } from '../types/services';
import { wipeDatabase } from './database/wipeDatabase';

/**
 * Deletes everything that the app has stored. Resolves with false when a step failed. The wipe then
 * stays pending, as it does when the process ends first, and the next launch repeats it.
 */
export async function wipeStoredData(services: Services): Promise<boolean> {
  const { settingsStore, tokenStore } = services;
  // A full disk can refuse the marker, and must not prevent the deletion.
  await settingsStore.markWipePending().catch(noop);
  const results = [
    await isFulfilled(tokenStore.deleteCredentials()),
    await isFulfilled(wipeDatabase(services.database, services.databaseFile)),
    await isFulfilled(services.imageCache.clearImages()),
    await isFulfilled(services.backgroundScheduler.unregisterTask()),
    await isFulfilled(services.alertNotifier.clearNotifications()),
  ];
  tokenStore.setProtection(false);
  return results.every(Boolean) && isFulfilled(settingsStore.clearStorage());
}

function isFulfilled(step: Promise<void>): Promise<boolean> {
  return step.then(
    () => true,
    () => false,
  );
}
