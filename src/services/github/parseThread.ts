import * as v from 'valibot';
import { SUBJECT_TYPES } from '../../types/subject';
import type { ListedThread } from '../../types/thread';
import { timestampSchema } from './commonSchemas';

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

/** Returns null when `entry` is malformed. */
export function parseThread(entry: unknown): ListedThread | null {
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
