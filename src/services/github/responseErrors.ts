import * as v from 'valibot';
import { GitHubError, QueryLimitError, RateLimitError } from './GitHubError';
import { getServerTime, type HttpResponse } from './sendRequest';

const DEFAULT_RETRY_DELAY_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;

const rateLimitBodySchema = v.object({ message: v.pipe(v.string(), v.regex(/rate limit/i)) });

/** Returns the error for a failed API response, or null for a 2xx or 304 from GitHub. */
export function getResponseError(response: HttpResponse): GitHubError | null {
  const { status } = response;
  const message = `GitHub responded with status=${status}.`;
  if (status === 502 || status === 504) {
    return new QueryLimitError();
  }
  if (status >= 500 && status !== 511) {
    return new GitHubError('server', message);
  }
  // Below 500 the API never sends HTML, so this is a captive portal or a proxy, as is a 511.
  if (status === 511 || response.getHeader('content-type')?.includes('text/html')) {
    return new GitHubError('network', `An intermediary responded with status=${status}.`);
  }
  if (status < 300 || status === 304) {
    return null;
  }
  if (status === 429 || (status === 403 && isRateLimited(response))) {
    return createRateLimitError(response);
  }
  switch (status) {
    case 401:
      return new GitHubError('unauthorized', message);
    case 403:
      return new GitHubError('forbidden', message);
    case 404:
    case 410:
      return new GitHubError('notFound', message);
    default:
      return new GitHubError('rejected', message);
  }
}

/** The delay is measured against the response's `Date`, so the device's clock can be wrong. */
export function createRateLimitError(response: HttpResponse): RateLimitError {
  const retryAfterSec = Number(response.getHeader('retry-after'));
  if (retryAfterSec > 0) {
    return new RateLimitError(retryAfterSec * 1000);
  }
  const resetTime = Number(response.getHeader('x-ratelimit-reset')) * 1000;
  const serverTime = getServerTime(response);
  if (isQuotaExhausted(response) && resetTime > 0 && serverTime !== null) {
    return new RateLimitError(Math.max(resetTime - serverTime, MIN_RETRY_DELAY_MS));
  }
  return new RateLimitError(DEFAULT_RETRY_DELAY_MS);
}

function isRateLimited(response: HttpResponse): boolean {
  return (
    isQuotaExhausted(response) ||
    response.getHeader('retry-after') !== null ||
    v.is(rateLimitBodySchema, response.data)
  );
}

function isQuotaExhausted(response: HttpResponse): boolean {
  return response.getHeader('x-ratelimit-remaining') === '0';
}
