import { bots, type FakeAccount } from '../accounts';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { getNodeId } from '../graphql/postNodes';
import type { FakeComment, FakeReview } from '../model';
import { formatTimestamp } from '../urls';
import { createUserPayload, type Schemas } from './restPayloads';

const BASE_BRANCH = 'main';
const DEFAULT_DIFF_STAT = { fileCount: 2, additionCount: 14, deletionCount: 6 };
const DEFAULT_PATH = 'src/index.ts';
const DEFAULT_DIFF_HUNK = '@@ -1 +1 @@\n-const limit = 10;\n+const limit = 20;';

type PostField = 'id' | 'node_id' | 'user' | 'body';
type IssuePayload = Pick<
  Schemas['issue'],
  'node_id' | 'user' | 'body' | 'title' | 'state' | 'labels' | 'created_at'
>;
type PullRequestPayload = IssuePayload &
  Pick<Schemas['pull-request'], 'draft' | 'merged' | 'changed_files' | 'additions' | 'deletions'> &
  Record<'head' | 'base', Pick<Schemas['pull-request']['head'], 'ref' | 'label'>>;
type CommentPayload = Pick<Schemas['issue-comment'], PostField | 'created_at' | 'minimized'>;
type ReviewPayload = Pick<Schemas['pull-request-review'], PostField | 'state' | 'submitted_at'>;
type InlineCommentPayload = Pick<ReviewPayload, PostField> &
  Pick<
    Schemas['pull-request-review-comment'],
    'created_at' | 'pull_request_review_id' | 'in_reply_to_id' | 'path' | 'diff_hunk'
  >;

export function createIssuePayload(github: FakeGitHub, thread: FakeThread): IssuePayload {
  const { subject } = thread;
  return {
    node_id: `S_${thread.id}`,
    user: subject.author && createUserPayload(github, subject.author),
    body: subject.body,
    title: subject.title,
    state: subject.state === 'open' || subject.state === 'draft' ? 'open' : 'closed',
    labels: subject.labels.map(name => ({ name })),
    created_at: formatTimestamp(thread.createdAt),
  };
}

export function createPullRequestPayload(
  github: FakeGitHub,
  thread: FakeThread,
): PullRequestPayload {
  const { repo, state, headBranch, forkOwner, diffStat = DEFAULT_DIFF_STAT } = thread.subject;
  const [owner] = repo.split('/');
  return {
    ...createIssuePayload(github, thread),
    draft: state === 'draft',
    merged: state === 'merged',
    head: { ref: headBranch, label: `${forkOwner ?? owner}:${headBranch}` },
    base: { ref: BASE_BRANCH, label: `${owner}:${BASE_BRANCH}` },
    changed_files: diffStat.fileCount,
    additions: diffStat.additionCount,
    deletions: diffStat.deletionCount,
  };
}

export function createCommentPayload(github: FakeGitHub, comment: FakeComment): CommentPayload {
  return {
    ...createPostPayload(github, comment),
    created_at: formatTimestamp(comment.createdAt),
    minimized: comment.isMinimized ? { reason: 'off-topic' } : null,
  };
}

export function createReviewPayload(github: FakeGitHub, review: FakeReview): ReviewPayload {
  return {
    ...createPostPayload(github, review),
    state: review.state,
    submitted_at: review.state === 'PENDING' ? undefined : formatTimestamp(review.createdAt),
  };
}

export function createInlineCommentPayloads(
  github: FakeGitHub,
  review: FakeReview,
): InlineCommentPayload[] {
  return review.comments.map(comment => ({
    ...createPostPayload(github, { ...comment, author: getInlineAuthor(comment.author) }),
    created_at: formatTimestamp(comment.createdAt),
    pull_request_review_id: review.id,
    in_reply_to_id: comment.inReplyToId,
    path: comment.path ?? DEFAULT_PATH,
    diff_hunk: comment.diffHunk ?? DEFAULT_DIFF_HUNK,
  }));
}

function createPostPayload(github: FakeGitHub, post: FakeComment): Pick<ReviewPayload, PostField> {
  return {
    id: post.id,
    node_id: getNodeId(post),
    user: post.author && createUserPayload(github, post.author),
    body: post.body,
  };
}

/** On inline comments, REST gives Copilot's reviewer the same login as Copilot's agent. */
function getInlineAuthor(account: FakeAccount | null): FakeAccount | null {
  return account === bots.copilotReviewer ? { ...account, restLogin: 'Copilot' } : account;
}
