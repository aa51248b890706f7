import pLimit from 'p-limit';
import type { Services } from '../../types/services';
import { SessionCredentials } from './auth/SessionCredentials';
import { isFailure } from './GitHubError';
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

/**
 * Creates the API client of one session. After a 401 it repeats the request once with a refreshed
 * token. Without one, or after a second 401, it deletes the token and expires the session.
 */
export function createGitHubClient(
  services: Services,
  { signal, onSessionExpired }: GitHubClientOptions,
): GitHubClient {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const credentials = new SessionCredentials(services, signal, onSessionExpired);

  async function sendAuthorizedRequest(request: ApiRequest): Promise<HttpResponse> {
    const accessToken = await credentials.getAccessToken();
    try {
      return await sendApiRequest(services, request, accessToken, signal);
    } catch (error) {
      if (isFailure(error, 'unauthorized')) {
        return repeatRequest(request, await credentials.replaceAccessToken(accessToken));
      }
      throw error;
    }
  }

  async function repeatRequest(request: ApiRequest, accessToken: string): Promise<HttpResponse> {
    try {
      return await sendApiRequest(services, request, accessToken, signal);
    } catch (error) {
      if (isFailure(error, 'unauthorized')) {
        await credentials.discardAccessToken(accessToken);
      }
      throw error;
    }
  }

  return { sendRequest: request => limitConcurrency(() => sendAuthorizedRequest(request)) };
}
