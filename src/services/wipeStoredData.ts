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
    await reportSuccess(tokenStore.deleteCredentials()),
    await reportSuccess(wipeDatabase(services.database, services.databaseFile)),
    await reportSuccess(services.imageCache.clearImages()),
    await reportSuccess(services.backgroundScheduler.unregisterTask()),
    await reportSuccess(services.alertNotifier.clearNotifications()),
  ];
  tokenStore.setProtection(false);
  return results.every(Boolean) && reportSuccess(settingsStore.clearStorage());
}

function reportSuccess(step: Promise<void>): Promise<boolean> {
  return step.then(
    () => true,
    () => false,
  );
}
