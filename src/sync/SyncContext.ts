import type { GitHubClient } from '../services/github/createGitHubClient';
import type { Services } from '../types/services';
import type { SyncProgress, SyncState } from '../types/sync';
import type { Thread } from '../types/thread';
import type { Revert } from '../types/toggle';

/** Receives each change after it is committed to the database. */
export interface SyncListener {
  onThreadsSaved(threads: Thread[]): void;
  onThreadsDeleted(threadIds: string[]): void;
  /** Called once a sync has stored all of its threads. The sync awaits the returned promise. */
  onThreadsImported(): Promise<void>;
  onSyncStateSaved(syncState: SyncState): void;
  /** Null when no sync is running. */
  onProgressChanged(progress: SyncProgress | null): void;
  onPendingCountChanged(pendingCount: number): void;
  onMutationsReverted(reverts: Revert[]): void;
  onSessionExpired(): void;
  /** The database rejected a sync, so the failure itself could not be stored. */
  onStorageFailed(): void;
}

/** The dependencies of one session. `database` and `github` reject once `signal` has aborted. */
export interface SyncContext extends Pick<Services, 'appState' | 'clock' | 'database' | 'network'> {
  github: GitHubClient;
  listener: SyncListener;
  signal: AbortSignal;
  viewerLogin: string;
}
