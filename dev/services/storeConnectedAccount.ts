import { replaceAccount } from '../../src/services/database/accountRepository';
import { migrateDatabase } from '../../src/services/database/migrations';
import { getAvatarUrl } from '../github/urls';
import type { NodeEnvironment } from './NodeEnvironment';

/** Leaves the device as a completed device flow does, before the first sync. Returns the token. */
export async function storeConnectedAccount({
  device,
  github,
  clock,
}: NodeEnvironment): Promise<string> {
  const { database, tokenStore } = device.createServices();
  const token = github.authorization.issueOAuthToken();
  await migrateDatabase(database);
  await replaceAccount(database, {
    id: github.viewer.id,
    login: github.viewer.login,
    avatarUrl: getAvatarUrl(github.webUrl, github.viewer),
    scopes: token.scope.split(','),
    connectedAt: clock.getTime() - 1,
  });
  await tokenStore.writeCredentials({
    accessToken: token.access_token,
    refreshToken: token.refresh_token,
    expiresAt: token.expires_in && clock.getTime() + token.expires_in * 1000,
  });
  return token.access_token;
}
