import { GitHubError } from '../GitHubError';

/** The failures that the device flow and a personal access token have in common. */
export type ConnectFailure = 'network' | 'server' | 'storage';

export function getConnectFailure(error: unknown): ConnectFailure {
  if (error instanceof GitHubError) {
    return error.failure === 'network' ? 'network' : 'server';
  }
  return 'storage';
}
