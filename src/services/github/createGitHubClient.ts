import pLimit from 'p-limit';
import type { Services } from '../../types/services';
import { GitHubError, isFailure } from './GitHubError';
import { sendApiRequest, type ApiRequest } from './sendApiRequest';
import type { HttpResponse } from './sendRequest';

const MAX_CONCURRENT_REQUESTS = 8;

export interface GitHubClient {
  sendRequest(request: ApiRequest): Promise<HttpResponse>;
}

interface GitHubClientOptions {
  /** Cancels every request of the client. */
  signal: AbortSignal;
  onSessionExpired(): void;
}

/** Creates the API client of one session. A 401 deletes the token and expires the session. */
export function createGitHubClient(
  services: Services,
  { signal, onSessionExpired }: GitHubClientOptions,
): GitHubClient {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

  async function sendAuthorizedRequest(request: ApiRequest): Promise<HttpResponse> {
    const credentials = await services.tokenStore.readCredentials();
    if (!credentials) {
      throw new GitHubError('unauthorized', 'TokenStore holds no credentials.');
    }
    try {
      return await sendApiRequest(services, request, credentials.accessToken, signal);
    } catch (error) {
      if (isFailure(error, 'unauthorized')) {
        await services.tokenStore.deleteCredentials();
        onSessionExpired();
      }
      throw error;
    }
  }

  return { sendRequest: request => limitConcurrency(() => sendAuthorizedRequest(request)) };
}
