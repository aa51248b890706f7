import * as v from 'valibot';
import type { GitHubClient } from './createGitHubClient';
import { GitHubError, QueryLimitError } from './GitHubError';
import { createRateLimitError } from './responseErrors';
import { parseBody } from './sendRequest';

const graphqlErrorSchema = v.object({
  message: v.string(),
  type: v.optional(v.string()),
  path: v.optional(v.array(v.union([v.string(), v.number()])), []),
});

const graphqlBodySchema = v.object({
  data: v.nullish(v.record(v.string(), v.unknown())),
  errors: v.optional(v.array(graphqlErrorSchema), []),
});

export interface GraphqlQuery {
  query: string;
  variables: Record<string, string | number | null>;
}

export interface GraphqlResult {
  data: Record<string, unknown>;
  /** Errors of single fields, which are null in `data`. */
  errors: v.InferOutput<typeof graphqlErrorSchema>[];
}

/** Resolves with partial data, and rejects when the query failed as a whole. */
export async function sendGraphqlQuery(
  client: GitHubClient,
  query: GraphqlQuery,
): Promise<GraphqlResult> {
  const response = await client.sendRequest({ method: 'POST', url: '/graphql', data: query });
  const { data, errors } = parseBody(graphqlBodySchema, response.data);
  if (errors.some(({ type }) => type === 'RATE_LIMITED' || type === 'RATE_LIMIT')) {
    throw createRateLimitError(response);
  }
  const hasMessage = (text: string): boolean =>
    errors.some(({ message }) => message.includes(text));
  // A timeout can also arrive with status 200.
  const isTimeout = !data && hasMessage('Something went wrong while executing your query');
  if (isTimeout || hasMessage('Resource limits')) {
    throw new QueryLimitError();
  }
  if (!data) {
    const isScopeMissing = errors.some(({ type }) => type === 'INSUFFICIENT_SCOPES');
    throw new GitHubError(
      isScopeMissing ? 'forbidden' : 'server',
      `GraphQL query returned no data: ${errors[0]?.message}`,
    );
  }
  return { data, errors };
}
