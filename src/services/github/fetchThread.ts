import type { ListedThread } from '../../types/thread';
import type { GitHubClient } from './createGitHubClient';
import { GitHubError, isFailure } from './GitHubError';
import { parseThread } from './parseThread';

export function getThreadPath(threadId: string): string {
  return `/notifications/threads/${encodeURIComponent(threadId)}`;
}

/** Resolves with null when the thread no longer exists. */
export async function fetchThread(
  client: GitHubClient,
  threadId: string,
): Promise<ListedThread | null> {
  try {
    const response = await client.sendRequest({ url: getThreadPath(threadId) });
    const thread = parseThread(response.data);
    if (!thread) {
      throw new GitHubError('network', `Response body for threadId=${threadId} is not a thread.`);
    }
    return thread;
  } catch (error) {
    if (isFailure(error, 'notFound')) {
      return null;
    }
    throw error;
  }
}
