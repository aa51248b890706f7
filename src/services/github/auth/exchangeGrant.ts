import * as v from 'valibot';
import type { Credentials } from '../../../types/account';
import type { Services } from '../../../types/services';
import { sendOAuthRequest, type OAuthErrorBody } from './sendOAuthRequest';

const tokenSchema = v.object({
  access_token: v.string(),
  refresh_token: v.optional(v.string()),
  expires_in: v.optional(v.number()),
});

/** Exchanges the device code or the refresh token in `fields` for credentials. */
export async function exchangeGrant(
  services: Services,
  fields: Record<string, string>,
  signal: AbortSignal,
): Promise<Credentials | OAuthErrorBody> {
  const body = await sendOAuthRequest(
    services,
    { path: '/login/oauth/access_token', fields, schema: tokenSchema },
    signal,
  );
  if ('error' in body) {
    return body;
  }
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    expiresAt: body.expires_in ? services.clock.getTime() + body.expires_in * 1000 : undefined,
  };
}
