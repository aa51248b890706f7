import { noop } from 'es-toolkit';
import {
  readThreadsByEnrichmentStatus,
  readThreadsById,
} from '../services/database/threadRepository';
import type { SubjectResult } from '../services/github/enrichment/fetchSubjects';
import { RateLimitError, type GitHubError } from '../services/github/GitHubError';
import { createThread, mergeListedThread } from '../triage/threads/mergeListedThread';
import type { EnrichmentStatus, ListedThread, Thread } from '../types/thread';
import { saveFetchedThreads, type FetchedThread } from './saveFetchedThreads';
import type { SyncContext } from './SyncContext';
import { ThreadEnricher } from './ThreadEnricher';
import { waitForAll } from './waitForAll';

/** Stores the threads of one sync, and enriches only the new, changed and retried ones. */
export class ThreadImporter {
  private readonly listedThreads = new Map<string, ListedThread>();
  private readonly savedThreadIds = new Set<string>();
  private readonly enrichmentErrors: GitHubError[] = [];
  private readonly pendingImports: Promise<void>[] = [];
  private readonly enricher: ThreadEnricher;

  constructor(
    private readonly context: SyncContext,
    private readonly retriedStatuses: EnrichmentStatus[],
  ) {
    this.enricher = new ThreadEnricher(context.github, results => this.saveResults(results));
  }

  startImport(threads: ListedThread[]): void {
    const pendingImport = this.importThreads(threads);
    // `waitForImports` reports the rejection.
    pendingImport.catch(noop);
    this.pendingImports.push(pendingImport);
  }

  async waitForImports(): Promise<void> {
    await waitForAll(this.pendingImports);
  }

  /** Completes the enrichment. Resolves with the most significant error of its requests, if any. */
  async finishImport(): Promise<GitHubError | undefined> {
    const retriedThreads = await readThreadsByEnrichmentStatus(
      this.context.database,
      this.retriedStatuses,
    );
    await this.enricher.enrichThreads(
      retriedThreads.filter(thread => !this.listedThreads.has(thread.id)),
    );
    await this.enricher.enrichDeferredThreads();
    return (
      this.enrichmentErrors.find(error => error instanceof RateLimitError) ??
      this.enrichmentErrors[0]
    );
  }

  /** Skips a thread that was on an earlier page. If it changed since, the next poll lists it. */
  private async importThreads(threads: ListedThread[]): Promise<void> {
    const addedThreads = threads.filter(thread => !this.listedThreads.has(thread.id));
    addedThreads.forEach(thread => this.listedThreads.set(thread.id, thread));
    this.reportProgress();

    const storedThreads = await readThreadsById(
      this.context.database,
      addedThreads.map(thread => thread.id),
    );
    const changedThreads: Thread[] = [];
    const unchangedThreads: FetchedThread[] = [];
    for (const listed of addedThreads) {
      const stored = storedThreads.get(listed.id);
      if (!stored) {
        changedThreads.push(createThread(listed, this.context.clock.getTime()));
      } else if (this.needsEnrichment(stored, listed)) {
        changedThreads.push(mergeListedThread(stored, listed));
      } else {
        unchangedThreads.push({ thread: stored, listed });
      }
    }
    await waitForAll([
      this.enricher.enrichThreads(changedThreads),
      this.saveThreads(unchangedThreads),
    ]);
  }

  private needsEnrichment(stored: Thread, listed: ListedThread): boolean {
    return (
      listed.updatedAt > stored.updatedAt ||
      listed.title !== stored.title ||
      this.retriedStatuses.includes(stored.enrichmentStatus)
    );
  }

  private saveResults(results: SubjectResult[]): Promise<void> {
    this.enrichmentErrors.push(...results.flatMap(result => result.error ?? []));
    return this.saveThreads(
      results.map(enrichment => ({
        thread: enrichment.thread,
        listed: this.listedThreads.get(enrichment.thread.id),
        enrichment,
      })),
    );
  }

  private async saveThreads(fetchedThreads: FetchedThread[]): Promise<void> {
    await saveFetchedThreads(this.context, fetchedThreads);
    fetchedThreads
      .filter(fetched => fetched.listed)
      .forEach(fetched => this.savedThreadIds.add(fetched.thread.id));
    this.reportProgress();
  }

  private reportProgress(): void {
    this.context.listener.onProgressChanged({
      savedCount: this.savedThreadIds.size,
      listedCount: this.listedThreads.size,
    });
  }
}
