import * as v from 'valibot';
import type { Services } from '../../../types/services';
import { getResponseError } from '../responseErrors';
import { parseBody, sendRequest } from '../sendRequest';

const oauthErrorSchema = v.object({ error: v.string(), interval: v.optional(v.number()) });

export type OAuthErrorBody = v.InferOutput<typeof oauthErrorSchema>;

/** Resolves with a body of `schema` or with an OAuth error, which GitHub sends under any status. */
export async function sendOAuthRequest<Schema extends v.GenericSchema>(
  { httpClient, githubConfig }: Services,
  { path, fields, schema }: { path: string; fields: Record<string, string>; schema: Schema },
  signal: AbortSignal,
): Promise<v.InferOutput<Schema> | OAuthErrorBody> {
  const response = await sendRequest(
    httpClient,
    {
      method: 'POST',
      url: githubConfig.webUrl + path,
      headers: { Accept: 'application/json' },
      data: { client_id: githubConfig.clientId, ...fields },
    },
    signal,
  );
  if (v.is(oauthErrorSchema, response.data)) {
    return response.data;
  }
  const error = getResponseError(response);
  if (error) {
    throw error;
  }
  return parseBody(schema, response.data);
}
