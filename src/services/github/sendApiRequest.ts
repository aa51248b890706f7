import type { Services } from '../../types/services';
import { GitHubError } from './GitHubError';
import { getResponseError } from './responseErrors';
import { sendRequest, type HttpResponse } from './sendRequest';

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** A path that starts with `/`, or an absolute URL under `githubConfig.apiUrl`. */
  url: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string | undefined>;
  data?: object;
}

/** The only function that sends the token. Rejects with a GitHubError unless the status is 2xx or 304. */
export async function sendApiRequest(
  { httpClient, githubConfig }: Pick<Services, 'httpClient' | 'githubConfig'>,
  request: ApiRequest,
  accessToken: string,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const isApiUrl = (candidateUrl: string): boolean =>
    candidateUrl.startsWith(`${githubConfig.apiUrl}/`);
  const url = request.url.startsWith('/') ? githubConfig.apiUrl + request.url : request.url;
  if (!isApiUrl(url)) {
    throw new GitHubError('forbidden', `url=${url} is outside apiUrl=${githubConfig.apiUrl}.`);
  }
  const config = {
    ...request,
    url,
    headers: {
      Accept: 'application/vnd.github+json',
      Authorization: `Bearer ${accessToken}`,
      'Cache-Control': 'no-cache, no-store',
      'X-GitHub-Api-Version': '2022-11-28',
      ...request.headers,
    },
  };

  let response = await sendRequest(httpClient, config, signal);
  // iOS drops Authorization when it follows the redirect of a renamed repository.
  const { finalUrl, status } = response;
  const isRedirected = finalUrl !== null && finalUrl.split('?')[0] !== url;
  if (isRedirected && isApiUrl(finalUrl) && status >= 400) {
    response = await sendRequest(
      httpClient,
      { ...config, url: finalUrl, params: undefined },
      signal,
    );
  }

  const error = getResponseError(response);
  if (error) {
    throw error;
  }
  return response;
}
