import type { RequestFailure } from '../../types/sync';

/** A failed request. It never references the axios error, whose config contains the token. */
export class GitHubError extends Error {
  constructor(
    readonly failure: RequestFailure,
    message: string,
  ) {
    super(message);
    this.name = 'GitHubError';
  }
}

export class RateLimitError extends GitHubError {
  constructor(readonly retryDelayMs: number) {
    super('rateLimited', `GitHub rate limit exceeded; retryDelayMs=${retryDelayMs}.`);
  }
}

/** GitHub aborted a GraphQL query for its time or resource limit. A smaller query can succeed. */
export class QueryLimitError extends GitHubError {
  constructor() {
    super('server', 'The request exceeded the time or resource limit of GitHub.');
  }
}

export function isFailure(error: unknown, ...failures: RequestFailure[]): boolean {
  return error instanceof GitHubError && failures.includes(error.failure);
}
