import * as v from 'valibot';
import type { Account } from '../../../types/account';
import type { Services } from '../../../types/services';
import { sendApiRequest } from '../sendApiRequest';
import { parseBody } from '../sendRequest';

const userSchema = v.object({ id: v.number(), login: v.string(), avatar_url: v.string() });

export async function fetchAccount(
  services: Services,
  accessToken: string,
  signal: AbortSignal,
): Promise<Account> {
  const response = await sendApiRequest(services, { url: '/user' }, accessToken, signal);
  const user = parseBody(userSchema, response.data);
  return {
    id: user.id,
    login: user.login,
    avatarUrl: user.avatar_url,
    scopes: response.getHeader('x-oauth-scopes')?.match(/[^,\s]+/g) ?? [],
    connectedAt: services.clock.getTime(),
  };
}
