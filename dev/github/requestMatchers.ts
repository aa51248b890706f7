import * as v from 'valibot';
import type { RecordedRequest } from './TrafficControl';

export const API_REQUEST = / \/api\//;
export const CONVERSATION_REQUEST = /^GET \/api\/repos\/.+\/(pulls|issues)\//;
export const GRAPHQL_REQUEST = /^POST \/api\/graphql/;
export const LIST_REQUEST = /^GET \/api\/notifications\?/;
export const MUTATION_REQUEST = /^(PATCH|PUT|DELETE) /;
export const THREAD_REQUEST = /^GET \/api\/notifications\/threads/;
export const TOKEN_REQUEST = /^POST \/login\/oauth\/access_token/;
export const USER_REQUEST = /^GET \/api\/user$/;

export function isEnrichmentRequest({ body }: RecordedRequest): boolean {
  return v.is(v.object({ query: v.string() }), body) && body.query.includes('EnrichThreads');
}
