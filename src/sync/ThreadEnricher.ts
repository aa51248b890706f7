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
import { isMissingUnreadPosts } from '../triage/summarizeSubject';
import type { Thread } from '../types/thread';
import { waitForAll } from './waitForAll';

/** About 25 pull requests in a typical inbox, well within GitHub's 10-second limit for a query. */
const STANDARD_BATCH_SIZE = 35;
const EXTENDED_BATCH_SIZE = 15;

/**
 * Fetches the subjects of one sync. Each thread reaches `saveResults` once, with its final result,
 * so that no row moves between lanes.
 */
export class ThreadEnricher {
  private readonly deferredResults: SubjectResult[] = [];
  private reviewRequestUrls: Promise<Set<string>> | undefined;

  constructor(
    private readonly client: GitHubClient,
    private readonly saveResults: (results: SubjectResult[]) => Promise<void>,
  ) {}

  /** Saves each thread that one request resolves, and keeps the others for `enrichDeferredThreads`. */
  async enrichThreads(threads: Thread[]): Promise<void> {
    const [graphqlThreads, restThreads] = partition(threads, canQuerySubject);
    await waitForAll([
      ...chunk(graphqlThreads, STANDARD_BATCH_SIZE).map(async batch => {
        const [deferredResults, finalResults] = partition(
          await this.fetchBatch(batch, STANDARD_WINDOW),
          needsSecondRequest,
        );
        this.deferredResults.push(...deferredResults);
        await this.saveResults(finalResults);
      }),
      this.enrichThroughRest(restThreads),
    ]);
  }

  /** Resolves long conversations with a larger window, and releases by apps through REST. */
  async enrichDeferredThreads(): Promise<void> {
    const [conversations, releases] = partition(
      this.deferredResults,
      result => result.snapshot !== null,
    );
    await waitForAll([
      ...chunk(conversations, EXTENDED_BATCH_SIZE).map(async batch => {
        const results = await this.fetchBatch(
          batch.map(result => result.thread),
          EXTENDED_WINDOW,
        );
        // If the larger query fails, the first snapshot still names an actor until the retry.
        await this.saveResults(
          results.map((result, index) => ({
            ...result,
            snapshot: result.snapshot ?? batch[index]?.snapshot ?? null,
          })),
        );
      }),
      this.enrichThroughRest(releases.map(result => result.thread)),
    ]);
  }

  private async enrichThroughRest(threads: Thread[]): Promise<void> {
    await this.saveResults(
      await Promise.all(threads.map(thread => fetchRestSubject(this.client, thread))),
    );
  }

  private async fetchBatch(threads: Thread[], window: PostWindow): Promise<SubjectResult[]> {
    if (threads.some(thread => thread.subjectType === 'PullRequest')) {
      // If the search fails, `restrictToViewerTeams` decides from the thread's reason alone.
      this.reviewRequestUrls ??= fetchReviewRequestUrls(this.client).catch(() => new Set());
    }
    const results = await fetchSubjects(this.client, threads, window);
    const reviewRequestUrls = (await this.reviewRequestUrls) ?? new Set();
    return results.map(result => restrictToViewerTeams(result, reviewRequestUrls));
  }
}

function needsSecondRequest({ thread, status, snapshot }: SubjectResult): boolean {
  return status === 'complete' && (snapshot === null || isMissingUnreadPosts(thread, snapshot));
}

/**
 * A subject shows that a team's review is requested, but not which team. The search shows it, after
 * an indexing delay. So does a `review_requested` reason that no direct request explains.
 */
function restrictToViewerTeams(
  result: SubjectResult,
  reviewRequestUrls: Set<string>,
): SubjectResult {
  const { thread, snapshot } = result;
  if (!snapshot?.hasTeamReviewRequest || reviewRequestUrls.has(snapshot.url)) {
    return result;
  }
  const hasTeamReviewRequest =
    thread.reason === 'review_requested' &&
    !snapshot.requestEvents.some(event => event.kind === 'directReview');
  return { ...result, snapshot: { ...snapshot, hasTeamReviewRequest } };
}
