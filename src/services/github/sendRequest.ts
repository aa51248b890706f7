import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import { throwIfCanceled } from '../cancellation';
import { GitHubError } from './GitHubError';

export interface HttpResponse {
  status: number;
  data: unknown;
  /** The URL after redirects, where the platform reports it. */
  finalUrl: string | null;
  getHeader(lowercaseName: string): string | null;
}

/** Resolves for every HTTP status. Rejects with a `network` failure when no response arrives. */
export async function sendRequest(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const response = await httpClient
    .request<unknown>({ ...config, signal, validateStatus: null })
    .catch(() => null);
  throwIfCanceled(signal);
  if (!response) {
    throw new GitHubError('network', `No response for url=${config.url}.`);
  }
  return {
    status: response.status,
    data: response.data,
    finalUrl: response.request?.responseURL ?? null,
    getHeader: name => response.headers[name]?.toString() ?? null,
  };
}

/** A body of another shape is a captive portal's page or a truncated transfer: a `network` failure. */
export function parseBody<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data);
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? '(root)';
    throw new GitHubError('network', `Response body does not match its schema at path=${path}.`);
  }
  return result.output;
}

/** GitHub's clock when it sent `response`. */
export function getServerTime(response: HttpResponse): number | null {
  return Date.parse(response.getHeader('date') ?? '') || null;
}
