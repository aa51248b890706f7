import { throwIfCanceled } from '../services/cancellation';
import { createGitHubClient } from '../services/github/createGitHubClient';
import { applyManualChange } from '../triage/threads/manualChanges';
import type { Services } from '../types/services';
import type { Database } from '../types/services/database';
import type { ManualChange } from '../types/toggle';
import { MutationSender } from './queue/MutationSender';
import { SnoozeMonitor } from './SnoozeMonitor';
import type { SyncContext, SyncListener } from './SyncContext';
import { SyncScheduler } from './SyncScheduler';
import { updateThreads } from './updateThreads';

/** At one write per second, this fits in the half minute that a background task can rely on. */
const BACKGROUND_WRITE_COUNT = 20;

/** Everything that runs on behalf of the connected account. It does not depend on React. */
export interface SyncSession {
  context: SyncContext;
  scheduler: SyncScheduler;
  /** Resolves once `changes` and their queue rows are stored. The mutations are sent later. */
  saveManualChanges(changes: ManualChange[]): Promise<void>;
  /** Ends expired snoozes, runs one sync and sends a batch of queued mutations. */
  runBackgroundWork(): Promise<void>;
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
  const scheduler = new SyncScheduler(context, syncIntervalMin, trigger => {
    // GitHub is reachable, so a queue in backoff can resume, unless the queue requested this sync.
    if (trigger !== 'queue') {
      void mutationSender.drainQueue();
    }
  });
  const mutationSender = new MutationSender(context, scheduler);
  const snoozeMonitor = new SnoozeMonitor(context);

  function resumeWork(): void {
    void snoozeMonitor.checkSnoozes();
    if (appState.getStatus() === 'active' && network.isOnline()) {
      void scheduler.requestSync('foreground');
    }
    void mutationSender.drainQueue();
  }
  const subscriptions = [appState.subscribe(resumeWork), network.subscribe(resumeWork)];
  resumeWork();

  return {
    context,
    scheduler,
    async saveManualChanges(changes) {
      await updateThreads(
        context,
        changes.map(change => ({
          threadId: change.threadId,
          isUserAction: true,
          applyTo: thread => applyManualChange(thread, change),
        })),
      );
      void snoozeMonitor.checkSnoozes();
      void mutationSender.drainQueue();
    },
    async runBackgroundWork() {
      await snoozeMonitor.checkSnoozes();
      await scheduler.requestSync('interval');
      await mutationSender.sendBatch(BACKGROUND_WRITE_COUNT);
    },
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
