import type { GitHubConfig } from '../../../types/services';
import { REQUIRED_SCOPES } from './deviceFlow';

export type SettingsPage = 'appAccess' | 'newToken' | 'notifications' | 'tokens';

/** Pages of the user's settings on GitHub. Without a client ID, all access comes from a token. */
export function getSettingsUrls({ webUrl, clientId }: GitHubConfig): Record<SettingsPage, string> {
  const tokens = `${webUrl}/settings/tokens`;
  return {
    appAccess: clientId
      ? `${webUrl}/settings/connections/applications/${encodeURIComponent(clientId)}`
      : tokens,
    newToken: `${tokens}/new?scopes=${REQUIRED_SCOPES.join(',')}&description=Trilane`,
    notifications: `${webUrl}/settings/notifications`,
    tokens,
  };
}
