import { compact } from 'es-toolkit';
import type { Credentials, RevocationResult } from '../../../types/account';
import type { Services } from '../../../types/services';
import { sendRequest } from '../sendRequest';

/** Asks GitHub to revoke the tokens of the device flow. Never rejects. */
export async function revokeCredentials(
  { httpClient, githubConfig }: Services,
  credentials: Credentials | null,
): Promise<RevocationResult> {
  if (!credentials) {
    return 'failed';
  }
  if (credentials.isPasted) {
    return 'skipped';
  }
  // This endpoint refuses a request that has an Authorization header.
  const response = await sendRequest(
    httpClient,
    {
      method: 'POST',
      url: `${githubConfig.apiUrl}/credentials/revoke`,
      headers: { Accept: 'application/vnd.github+json' },
      data: { credentials: compact([credentials.accessToken, credentials.refreshToken]) },
    },
    new AbortController().signal,
  ).catch(() => null);
  return response?.status === 202 ? 'revoked' : 'failed';
}
