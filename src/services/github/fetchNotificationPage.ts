import * as v from 'valibot';
import type { ListedThread } from '../../types/thread';
import type { GitHubClient } from './createGitHubClient';
import { getLinkedPageNumbers } from './getLinkedPageNumbers';
import { parseThread } from './parseThread';
import { getServerTime, parseBody } from './sendRequest';

const PAGE_SIZE = 50;

export interface ListingQuery {
  includesRead: boolean;
  since?: number;
  ifModifiedSince?: string;
}

export interface NotificationPage {
  isModified: boolean;
  threads: ListedThread[];
  hasMalformedThreads: boolean;
  hasPartialSsoResults: boolean;
  /** The highest page number that this page shows to exist. */
  lastPageNumber: number;
  lastModified: string | null;
  pollIntervalSec: number | null;
  serverTime: number | null;
}

export async function fetchNotificationPage(
  client: GitHubClient,
  query: ListingQuery,
  pageNumber: number,
): Promise<NotificationPage> {
  const response = await client.sendRequest({
    url: '/notifications',
    params: {
      all: query.includesRead,
      is_done: false,
      since: query.since === undefined ? undefined : formatTimestamp(query.since),
      per_page: PAGE_SIZE,
      page: pageNumber,
    },
    // Last-Modified is per page, so a later page would respond with 304.
    headers: { 'If-Modified-Since': pageNumber === 1 ? query.ifModifiedSince : undefined },
  });
  const isModified = response.status !== 304;
  const entries = isModified ? parseBody(v.array(v.unknown()), response.data) : [];
  const threads = entries.map(parseThread).filter(thread => thread !== null);
  return {
    isModified,
    threads,
    hasMalformedThreads: threads.length < entries.length,
    hasPartialSsoResults:
      response.getHeader('x-github-sso')?.startsWith('partial-results') ?? false,
    lastPageNumber: Math.max(pageNumber, ...getLinkedPageNumbers(response)),
    lastModified: response.getHeader('last-modified'),
    pollIntervalSec: Number(response.getHeader('x-poll-interval')) || null,
    serverTime: getServerTime(response),
  };
}

/** GitHub documents `YYYY-MM-DDTHH:MM:SSZ`, without milliseconds. */
function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}
