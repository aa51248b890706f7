import * as v from 'valibot';
import { SUBJECT_TYPES } from '../../types/subject';
import type { ListedThread } from '../../types/thread';
import { timestampSchema } from './commonSchemas';
import type { GitHubClient } from './createGitHubClient';
import { getLinkedPageNumbers } from './getLinkedPageNumbers';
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

const optionalUrlSchema = v.fallback(v.nullable(v.string()), null);

const threadSchema = v.object({
  id: v.string(),
  unread: v.fallback(v.boolean(), true),
  reason: v.fallback(v.string(), ''),
  updated_at: timestampSchema,
  last_read_at: v.fallback(v.nullable(timestampSchema), null),
  repository: v.fallback(v.object({ full_name: v.string() }), { full_name: '' }),
  subject: v.object({
    title: v.fallback(v.string(), ''),
    type: v.fallback(v.string(), ''),
    url: optionalUrlSchema,
    latest_comment_url: optionalUrlSchema,
  }),
});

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

function parseThread(entry: unknown): ListedThread | null {
  const result = v.safeParse(threadSchema, entry);
  if (!result.success) {
    return null;
  }
  const { subject, ...thread } = result.output;
  const subjectNumber = /\/(?:pulls|issues|discussions)\/(\d{1,9})$/.exec(subject.url ?? '')?.[1];
  return {
    id: thread.id,
    repo: thread.repository.full_name,
    subjectType: SUBJECT_TYPES.find(type => type === subject.type) ?? 'Other',
    remoteSubjectType: subject.type,
    subjectNumber: subjectNumber ? Number(subjectNumber) : null,
    title: subject.title,
    subjectUrl: subject.url,
    latestCommentUrl: subject.latest_comment_url,
    reason: thread.reason,
    unreadRemote: thread.unread,
    updatedAt: thread.updated_at,
    lastReadAt: thread.last_read_at,
  };
}
