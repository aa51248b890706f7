import { chunk, partition } from 'es-toolkit';
import type { GitHubClient } from '../services/github/createGitHubClient';
import {
  canQuerySubject,
  EXTENDED_WINDOW,
  STANDARD_WINDOW,
  type PostWindow,
} from '../services/github/enrichment/buildEnrichmentQuery';
import { fetchRestSubject } from '../services/github/enrichment/fetchRestSubject';
import { fetchReviewRequestUrls } from '../services/github/enrichment/fetchReviewRequestUrls';
import { fetchSubjects, type SubjectResult } from '../services/github/enrichment/fetchSubjects';
import { isMissingNewPosts } from '../triage/threads/summarizeSubject';
import type { Thread } from '../types/thread';
import { waitForAll } from './waitForAll';

/** One page of the listing, which costs at most 5 points. A query that GitHub aborts is split. */
const STANDARD_BATCH_SIZE = 50;
const EXTENDED_BATCH_SIZE = 25;

/**
 * Fetches the subjects of one sync. Each thread reaches `saveResults` once, with its final result,
 * so that no row moves between lanes.
 */
export class ThreadEnricher {
  private readonly incompleteResults: SubjectResult[] = [];
  private readonly unresolvedReleases: Thread[] = [];
  /** Resolves with null when the search failed. */
  private reviewRequestUrls: Promise<Set<string> | null> | undefined;

  constructor(
    private readonly client: GitHubClient,
    private readonly saveResults: (results: SubjectResult[]) => Promise<void>,
  ) {}

  /** Keeps the threads that need a second request for `enrichDeferredThreads`. */
  async enrichThreads(threads: Thread[]): Promise<void> {
    const [graphqlThreads, restThreads] = partition(threads, canQuerySubject);
    await waitForAll([
      ...chunk(graphqlThreads, STANDARD_BATCH_SIZE).map(batch => this.enrichBatch(batch)),
      this.enrichThroughRest(restThreads),
    ]);
  }

  /** Runs after all batches, so that these requests delay none and long conversations share a query. */
  async enrichDeferredThreads(): Promise<void> {
    await waitForAll([
      ...chunk(this.incompleteResults, EXTENDED_BATCH_SIZE).map(batch => this.extendResults(batch)),
      this.enrichThroughRest(this.unresolvedReleases),
    ]);
  }

  private async extendResults(incompleteResults: SubjectResult[]): Promise<void> {
    const threads = incompleteResults.map(result => result.thread);
    const results = await this.fetchBatch(threads, EXTENDED_WINDOW);
    // If the larger query fails, the first snapshot still names an actor until the retry.
    await this.saveResults(
      results.map((result, index) => ({
        ...result,
        snapshot: result.snapshot ?? incompleteResults[index]?.snapshot ?? null,
      })),
    );
  }

  private async enrichBatch(threads: Thread[]): Promise<void> {
    const finalResults: SubjectResult[] = [];
    for (const result of await this.fetchBatch(threads, STANDARD_WINDOW)) {
      const { thread, status, snapshot } = result;
      if (snapshot && isMissingNewPosts(thread, snapshot)) {
        this.incompleteResults.push(result);
      } else if (!snapshot && status === 'complete') {
        this.unresolvedReleases.push(thread);
      } else {
        finalResults.push(result);
      }
    }
    await this.saveResults(finalResults);
  }

  private async enrichThroughRest(threads: Thread[]): Promise<void> {
    await this.saveResults(
      await Promise.all(threads.map(thread => fetchRestSubject(this.client, thread))),
    );
  }

  private async fetchBatch(threads: Thread[], postWindow: PostWindow): Promise<SubjectResult[]> {
    if (threads.some(thread => thread.subjectType === 'PullRequest')) {
      this.reviewRequestUrls ??= fetchReviewRequestUrls(this.client).catch(() => null);
    }
    const results = await fetchSubjects(this.client, threads, postWindow);
    const reviewRequestUrls = (await this.reviewRequestUrls) ?? null;
    return results.map(result => restrictToViewerTeams(result, reviewRequestUrls));
  }
}

/**
 * A subject shows that a team's review is requested, but not which team. The search shows it, after
 * an indexing delay. So does a `review_requested` reason that no direct request explains.
 */
function restrictToViewerTeams(
  result: SubjectResult,
  reviewRequestUrls: Set<string> | null,
): SubjectResult {
  const { thread, snapshot } = result;
  if (!snapshot?.hasTeamReviewRequest) {
    return result;
  }
  const isShownByReason =
    thread.reason === 'review_requested' &&
    !snapshot.requestEvents.some(event => event.kind === 'directReview');
  if (isShownByReason || reviewRequestUrls?.has(snapshot.url)) {
    return result;
  }
  if (reviewRequestUrls) {
    return { ...result, snapshot: { ...snapshot, hasTeamReviewRequest: false } };
  }
  // The search failed, so the stored value remains until the next sync retries the thread.
  const hasTeamReviewRequest = thread.details?.reviewRequest === 'team';
  return { ...result, status: 'failed', snapshot: { ...snapshot, hasTeamReviewRequest } };
}
