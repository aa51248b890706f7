import * as v from 'valibot';
import type { SubjectSnapshot } from '../../../types/subject';
import type { Thread } from '../../../types/thread';
import { restActorSchema, timestampSchema } from '../commonSchemas';
import type { GitHubClient } from '../createGitHubClient';
import { parseBody } from '../sendRequest';
import { createComment, createSnapshot } from './createSnapshot';
import { createErrorResult, type SubjectResult } from './fetchSubjects';

/** A release or a commit. `author` is null or `{}` when a commit's email matches no account. */
const authoredSubjectSchema = v.object({
  html_url: v.string(),
  author: v.fallback(v.nullable(restActorSchema), null),
});

const commitCommentSchema = v.object({
  html_url: v.string(),
  user: restActorSchema,
  body: v.string(),
  created_at: timestampSchema,
});

/** Resolves a release or a commit. Any other subject completes with no snapshot and no request. */
export async function fetchRestSubject(
  client: GitHubClient,
  thread: Thread,
): Promise<SubjectResult> {
  try {
    return { thread, status: 'complete', snapshot: await fetchSnapshot(client, thread) };
  } catch (error) {
    return createErrorResult(thread, error);
  }
}

async function fetchSnapshot(
  client: GitHubClient,
  thread: Thread,
): Promise<SubjectSnapshot | null> {
  const { remoteSubjectType, subjectUrl, latestCommentUrl } = thread;
  if (subjectUrl === null || (remoteSubjectType !== 'Release' && remoteSubjectType !== 'Commit')) {
    return null;
  }
  if (latestCommentUrl?.includes('/comments/')) {
    const response = await client.sendRequest({ url: latestCommentUrl });
    const comment = parseBody(commitCommentSchema, response.data);
    const post = { author: comment.user, body: comment.body, createdAt: comment.created_at };
    return createSnapshot({ ...post, url: comment.html_url }, { posts: [createComment(post)] });
  }
  const response = await client.sendRequest({ url: subjectUrl });
  const { author, html_url: url } = parseBody(authoredSubjectSchema, response.data);
  return author && createSnapshot({ url, author, body: '', createdAt: thread.updatedAt });
}
