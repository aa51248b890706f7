import type { Conversation, PullRequestChanges } from '../../../types/conversation';
import type { SubjectState } from '../../../types/subject';
import type { ListedThread } from '../../../types/thread';
import type { GitHubClient } from '../createGitHubClient';
import { encodeRepositoryPath } from '../encodeRepositoryPath';
import { fetchAllPages } from '../fetchAllPages';
import { GitHubError } from '../GitHubError';
import { parseBody } from '../sendRequest';
import {
  commentSchema,
  inlineCommentSchema,
  issueSchema,
  pullRequestSchema,
  reviewSchema,
  type RestIssue,
  type RestPullRequest,
} from './conversationSchemas';
import {
  createCommentPost,
  createPost,
  createReviewPosts,
  createReviewThreads,
} from './createPosts';
import { fetchPullRequestStatus } from './fetchPullRequestStatus';

type ConversationContent = Omit<Conversation, 'fetchedAt'>;

/** Takes one round trip when every list fits on one page. */
export function fetchConversation(
  client: GitHubClient,
  thread: ListedThread,
): Promise<ConversationContent> {
  return thread.subjectType === 'PullRequest'
    ? fetchPullRequest(client, thread)
    : fetchIssue(client, thread);
}

async function fetchIssue(
  client: GitHubClient,
  thread: ListedThread,
): Promise<ConversationContent> {
  const issuePath = getApiPath(thread, 'issues');
  const [response, comments] = await Promise.all([
    client.sendRequest({ url: issuePath }),
    fetchAllPages(client, `${issuePath}/comments`, commentSchema),
  ]);
  const issue = parseBody(issueSchema, response.data);
  return {
    ...getSubjectFields(issue),
    state: issue.state,
    changes: null,
    checks: null,
    reviewDecision: null,
    posts: comments.entries.map(createCommentPost),
    reviewThreads: [],
    isStatusMissing: false,
    isTruncated: comments.isTruncated,
  };
}

async function fetchPullRequest(
  client: GitHubClient,
  thread: ListedThread,
): Promise<ConversationContent> {
  const pullRequestPath = getApiPath(thread, 'pulls');
  const [response, comments, reviews, inlineComments, status] = await Promise.all([
    client.sendRequest({ url: pullRequestPath }),
    fetchAllPages(client, `${getApiPath(thread, 'issues')}/comments`, commentSchema),
    fetchAllPages(client, `${pullRequestPath}/reviews`, reviewSchema),
    fetchAllPages(client, `${pullRequestPath}/comments`, inlineCommentSchema),
    // GraphQL has its own scopes and quota, and every post is readable without it.
    fetchPullRequestStatus(client, thread).catch(ignoreGitHubError),
  ]);
  const pullRequest = parseBody(pullRequestSchema, response.data);
  return {
    ...getSubjectFields(pullRequest),
    state: getPullRequestState(pullRequest),
    changes: getChanges(pullRequest),
    checks: status?.checks ?? null,
    reviewDecision: status?.reviewDecision ?? null,
    posts: [...comments.entries.map(createCommentPost), ...createReviewPosts(reviews.entries)],
    reviewThreads: createReviewThreads(
      inlineComments.entries,
      reviews.entries,
      status?.threadStates ?? [],
    ),
    isStatusMissing: status === null,
    isTruncated: [comments, reviews, inlineComments].some(list => list.isTruncated),
  };
}

function getApiPath({ repo, subjectNumber }: ListedThread, resource: 'issues' | 'pulls'): string {
  return `/repos/${encodeRepositoryPath(repo)}/${resource}/${subjectNumber}`;
}

function ignoreGitHubError(error: unknown): null {
  if (!(error instanceof GitHubError)) {
    throw error;
  }
  return null;
}

function getSubjectFields(
  subject: RestIssue,
): Pick<Conversation, 'title' | 'labels' | 'description'> {
  return {
    title: subject.title,
    labels: subject.labels.map(label => label.name),
    description: createPost(subject, subject.created_at),
  };
}

function getPullRequestState({ state, merged, draft }: RestPullRequest): SubjectState {
  if (state === 'closed') {
    return merged ? 'merged' : 'closed';
  }
  return draft ? 'draft' : 'open';
}

function getChanges({ head, base, ...pullRequest }: RestPullRequest): PullRequestChanges {
  const isFork = head.label?.split(':')[0] !== base.label?.split(':')[0];
  return {
    headBranch: isFork ? (head.label ?? head.ref) : head.ref,
    baseBranch: base.ref,
    fileCount: pullRequest.changed_files,
    additionCount: pullRequest.additions,
    deletionCount: pullRequest.deletions,
  };
}
