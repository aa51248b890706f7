import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { formatTimestamp, getSubjectWebUrl } from '../urls';
import { createConnection, type PageArguments } from './connections';
import {
  createActorNode,
  createCommentNode,
  createEventNode,
  createReviewerNode,
  createReviewNode,
  createReviewThreadNode,
} from './postNodes';

/** An Issue or a Discussion, and the fields that a PullRequest shares with them. */
export function createSubjectNode(github: FakeGitHub, thread: FakeThread): object {
  const { subject } = thread;
  return {
    __typename: subject.type,
    url: getSubjectWebUrl(github.webUrl, subject),
    title: subject.title,
    author: createActorNode(github, subject.author),
    body: subject.body ?? '',
    createdAt: formatTimestamp(thread.createdAt),
    state: subject.state === 'draft' ? 'OPEN' : subject.state.toUpperCase(),
    closed: subject.state === 'closed' || subject.state === 'merged',
    comments: (page: PageArguments) =>
      createConnection(thread.comments, page, comment => createCommentNode(github, comment)),
    timelineItems: ({ itemTypes, ...page }: PageArguments & { itemTypes?: string[] }) =>
      createConnection(
        thread.events.filter(event => itemTypes?.includes(event.type) ?? true),
        page,
        event => createEventNode(github, event),
      ),
  };
}

export function createPullRequestNode(github: FakeGitHub, thread: FakeThread): object {
  const { subject } = thread;
  const viewerReview = thread.reviews.findLast(review => review.author === github.viewer);
  return {
    ...createSubjectNode(github, thread),
    isDraft: subject.state === 'draft',
    headRefName: subject.headBranch,
    statusCheckRollup: subject.checks && { state: subject.checks },
    reviewDecision: getReviewDecision(thread),
    viewerLatestReview: viewerReview && createReviewNode(github, viewerReview),
    reviewRequests: (page: PageArguments) =>
      createConnection(thread.requestedReviewers, page, reviewer => ({
        requestedReviewer: () => createReviewerNode(github, reviewer),
      })),
    reviews: ({ states, ...page }: PageArguments & { states?: string[] }) =>
      createConnection(
        thread.reviews.filter(review => states?.includes(review.state) ?? true),
        page,
        review => createReviewNode(github, review),
      ),
    reviewThreads(page: PageArguments) {
      const { inlineComments } = thread;
      return createConnection(
        inlineComments.filter(comment => comment.inReplyToId === undefined),
        page,
        rootComment => createReviewThreadNode(github, rootComment, inlineComments),
      );
    },
  };
}

/** Only the latest verdict of each reviewer counts. */
function getReviewDecision({ reviews, requestedReviewers }: FakeThread): string | null {
  const verdictByReviewer = new Map(
    reviews
      .filter(({ state }) => state === 'APPROVED' || state === 'CHANGES_REQUESTED')
      .map(({ author, state }) => [author, state]),
  );
  if (verdictByReviewer.size === 0) {
    return requestedReviewers.length > 0 ? 'REVIEW_REQUIRED' : null;
  }
  return [...verdictByReviewer.values()].includes('CHANGES_REQUESTED')
    ? 'CHANGES_REQUESTED'
    : 'APPROVED';
}

export function createReleaseNode(github: FakeGitHub, { subject, createdAt }: FakeThread): object {
  return {
    databaseId: subject.number,
    url: getSubjectWebUrl(github.webUrl, subject),
    createdAt: formatTimestamp(createdAt),
    // The field's type is User, so an app is null.
    author: subject.author?.type === 'User' ? createActorNode(github, subject.author) : null,
  };
}
