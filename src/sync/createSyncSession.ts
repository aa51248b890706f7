import { throwIfCanceled } from '../services/cancellation';
import { createGitHubClient } from '../services/github/createGitHubClient';
import type { Services } from '../types/services';
import type { Database } from '../types/services/database';
import type { SyncContext, SyncListener } from './SyncContext';
import { SyncScheduler } from './SyncScheduler';

/** Everything that runs on behalf of the connected account. It does not depend on React. */
export interface SyncSession {
  context: SyncContext;
  scheduler: SyncScheduler;
  /** Cancels all requests and timers. A response that arrives later writes nothing. */
  stop(): void;
}

interface SyncSessionOptions {
  viewerLogin: string;
  syncIntervalMin: number;
  listener: SyncListener;
}

export function createSyncSession(
  services: Services,
  { viewerLogin, syncIntervalMin, listener }: SyncSessionOptions,
): SyncSession {
  const { appState, clock, network } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = {
    appState,
    clock,
    database: createCancelableDatabase(services.database, signal),
    github: createGitHubClient(services, { signal, onSessionExpired: listener.onSessionExpired }),
    listener,
    network,
    signal,
    viewerLogin,
  };
  const scheduler = new SyncScheduler(context, syncIntervalMin);

  const syncIfActive = (): void => {
    if (appState.getStatus() === 'active' && network.isOnline()) {
      void scheduler.requestSync('foreground');
    }
  };
  const subscriptions = [appState.subscribe(syncIfActive), network.subscribe(syncIfActive)];
  syncIfActive();

  return {
    context,
    scheduler,
    stop() {
      abortController.abort();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

function createCancelableDatabase(database: Database, signal: AbortSignal): Database {
  return {
    async execute(sql, parameters) {
      throwIfCanceled(signal);
      return database.execute(sql, parameters);
    },
    async runTransaction(operation) {
      throwIfCanceled(signal);
      return database.runTransaction(operation);
    },
  };
}
