import * as v from 'valibot';
import type { Post, SubjectSnapshot } from '../../../types/subject';
import type { Thread } from '../../../types/thread';
import { restActorSchema, timestampSchema } from '../commonSchemas';
import type { GitHubClient } from '../createGitHubClient';
import { fetchAllPages } from '../fetchAllPages';
import { parseBody } from '../sendRequest';
import { createComment, createSnapshot } from './createSnapshot';
import { createErrorResult, type SubjectResult } from './fetchSubjects';

/** A release or a commit. `author` is null or `{}` when a commit's email matches no account. */
const authoredSubjectSchema = v.object({
  html_url: v.string(),
  author: v.fallback(v.nullable(restActorSchema), null),
});

const commitCommentSchema = v.object({
  id: v.number(),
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
  { remoteSubjectType, subjectUrl, updatedAt }: Thread,
): Promise<SubjectSnapshot | null> {
  if (subjectUrl === null || (remoteSubjectType !== 'Release' && remoteSubjectType !== 'Commit')) {
    return null;
  }
  const response = await client.sendRequest({ url: subjectUrl });
  const subject = parseBody(authoredSubjectSchema, response.data);
  const posts = remoteSubjectType === 'Commit' ? await fetchCommitComments(client, subjectUrl) : [];
  // The first commenter counts as the author of a commit that has none.
  const author = subject.author ?? posts[0]?.author;
  return author
    ? createSnapshot({ url: subject.html_url, author, body: '', createdAt: updatedAt }, { posts })
    : null;
}

async function fetchCommitComments(client: GitHubClient, commitUrl: string): Promise<Post[]> {
  const { entries } = await fetchAllPages(client, `${commitUrl}/comments`, commitCommentSchema);
  return entries.map(comment =>
    createComment({ author: comment.user, body: comment.body, createdAt: comment.created_at }),
  );
}
