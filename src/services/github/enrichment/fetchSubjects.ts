import * as v from 'valibot';
import type { SubjectSnapshot } from '../../../types/subject';
import type { EnrichmentStatus, Thread } from '../../../types/thread';
import type { GitHubClient } from '../createGitHubClient';
import { GitHubError, isFailure, QueryLimitError } from '../GitHubError';
import { sendGraphqlQuery, type GraphqlResult } from '../sendGraphqlQuery';
import { buildEnrichmentQuery, getThreadAlias, type PostWindow } from './buildEnrichmentQuery';
import { parseSubject } from './parseSubject';

/** Bounds the requests for one batch when every query fails, as it does during an outage. */
const MAX_SPLIT_DEPTH = 3;

export interface SubjectResult {
  thread: Thread;
  status: EnrichmentStatus;
  snapshot: SubjectSnapshot | null;
  /** Set when the whole request failed. */
  error?: GitHubError;
}

const repositorySchema = v.object({ subject: v.nonNullish(v.unknown()) });

/** Fetches the subjects of `threads` in one query, and halves a query that GitHub aborts. */
export async function fetchSubjects(
  client: GitHubClient,
  threads: Thread[],
  postWindow: PostWindow,
  splitDepth: number = 0,
): Promise<SubjectResult[]> {
  try {
    const result = await sendGraphqlQuery(client, buildEnrichmentQuery(threads, postWindow));
    return threads.map((thread, index) => readSubjectResult(result, thread, getThreadAlias(index)));
  } catch (error) {
    if (error instanceof QueryLimitError && threads.length > 1 && splitDepth < MAX_SPLIT_DEPTH) {
      const middleIndex = Math.ceil(threads.length / 2);
      const halves = [threads.slice(0, middleIndex), threads.slice(middleIndex)];
      const results = await Promise.all(
        halves.map(half => fetchSubjects(client, half, postWindow, splitDepth + 1)),
      );
      return results.flat();
    }
    return threads.map(thread => createErrorResult(thread, error));
  }
}

/** Rethrows `error` unless it is a GitHubError. */
export function createErrorResult(thread: Thread, error: unknown): SubjectResult {
  if (!(error instanceof GitHubError)) {
    throw error;
  }
  return isFailure(error, 'notFound', 'forbidden', 'rejected')
    ? { thread, status: 'inaccessible', snapshot: null }
    : { thread, status: 'failed', snapshot: null, error };
}

function readSubjectResult(
  { data, errors }: GraphqlResult,
  thread: Thread,
  alias: string,
): SubjectResult {
  try {
    const { subject } = v.parse(repositorySchema, data[alias]);
    return { thread, status: 'complete', snapshot: parseSubject(thread, subject) };
  } catch (error) {
    if (!v.isValiError(error)) {
      throw error;
    }
    const isInaccessible = errors.some(
      ({ path, type }) => path[0] === alias && (type === 'NOT_FOUND' || type === 'FORBIDDEN'),
    );
    return { thread, status: isInaccessible ? 'inaccessible' : 'failed', snapshot: null };
  }
}
