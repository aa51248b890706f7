import { buildClientSchema, graphqlSync } from 'graphql';
import { requireWithNode } from '../../requireWithNode';
import type { FakeGitHub } from '../FakeGitHub';
import { TypedError } from './connections';
import { createRootNode } from './createRootNode';

// The package exports only an `import` entry, so its JSON is loaded by path.
const schema = buildClientSchema(
  requireWithNode('../node_modules/@octokit/graphql-schema/schema.json'),
  { assumeValid: true },
);

/** Errors of these types fail the whole query. */
const FATAL_ERROR_TYPES = ['INSUFFICIENT_SCOPES', 'EXCESSIVE_PAGINATION'];

export interface QueryRequest {
  query: string;
  variables?: Record<string, unknown>;
}

/** Validates and executes a query against GitHub's published schema. */
export function executeQuery(github: FakeGitHub, { query, variables }: QueryRequest): object {
  const { data, errors = [] } = graphqlSync({
    schema,
    source: query,
    rootValue: createRootNode(github),
    variableValues: variables,
  });
  const typedErrors = errors.map(({ message, path, originalError }) => ({
    message,
    path,
    type: originalError instanceof TypedError ? originalError.type : undefined,
  }));
  const isFatal = typedErrors.some(({ type }) => FATAL_ERROR_TYPES.includes(type ?? ''));
  return {
    data: isFatal ? undefined : data,
    errors: typedErrors.length > 0 ? typedErrors : undefined,
  };
}
