import type { Mutation, MutationKind } from '../../types/toggle';
import type { GitHubClient } from './createGitHubClient';
import { getThreadPath } from './fetchThread';
import { isFailure } from './GitHubError';
import type { ApiRequest } from './sendApiRequest';

export async function sendMutation(
  client: GitHubClient,
  { threadId, kind }: Mutation,
): Promise<void> {
  const url = getThreadPath(threadId);
  const requests: Record<MutationKind, ApiRequest> = {
    read: { method: 'PATCH', url },
    archive: { method: 'DELETE', url },
    mute: { method: 'PUT', url: `${url}/subscription`, data: { ignored: true } },
    // Deleting the subscription would unsubscribe the viewer.
    unmute: { method: 'PUT', url: `${url}/subscription`, data: { ignored: false } },
  };
  try {
    await client.sendRequest(requests[kind]);
  } catch (error) {
    // A deleted thread needs no read or archive, so its 404 counts as success.
    const isSatisfied = isFailure(error, 'notFound') && (kind === 'read' || kind === 'archive');
    if (!isSatisfied) {
      throw error;
    }
  }
}
