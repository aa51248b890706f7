import * as v from 'valibot';
import type { Post, RequestEvent, SubjectSnapshot } from '../../../types/subject';
import type { ListedThread } from '../../../types/thread';
import { getCheckState, getReviewVerdict } from '../enumMappings';
import { createComment, createSnapshot } from './createSnapshot';
import {
  discussionSchema,
  issueSchema,
  pullRequestSchema,
  releasesSchema,
  type Connection,
  type ReviewerNode,
  type ReviewNode,
  type TimelineEventNode,
} from './subjectSchemas';

const STATE_BY_PULL_REQUEST_STATE = { OPEN: 'open', CLOSED: 'closed', MERGED: 'merged' } as const;

/** Returns null for a release that only REST can resolve. Throws when `subject` is malformed. */
export function parseSubject(thread: ListedThread, subject: unknown): SubjectSnapshot | null {
  switch (thread.subjectType) {
    case 'PullRequest':
      return parsePullRequest(subject);
    case 'Issue':
      return parseIssue(subject);
    case 'Discussion':
      return parseDiscussion(subject, thread.updatedAt);
    default:
      return parseRelease(subject, thread.subjectUrl);
  }
}

function parsePullRequest(subject: unknown): SubjectSnapshot {
  const pullRequest = v.parse(pullRequestSchema, subject);
  const { comments, reviews } = pullRequest;
  const reviewPosts = reviews.nodes.map(createReview);
  const requestKinds = (pullRequest.reviewRequests?.nodes ?? []).map(request =>
    getReviewRequestKind(request.requestedReviewer),
  );
  const partialUserReviews = reviews.nodes.filter(
    review => !review.author.isBotAccount && isPartial(review.comments),
  );
  const state = STATE_BY_PULL_REQUEST_STATE[pullRequest.state];
  return createSnapshot(pullRequest, {
    state: state === 'open' && pullRequest.isDraft ? 'draft' : state,
    checks: getCheckState(pullRequest.statusCheckRollup),
    headBranch: pullRequest.headRefName,
    posts: [...comments.nodes.map(createComment), ...reviewPosts],
    requestEvents: pullRequest.timelineItems.nodes.flatMap(createRequestEvents),
    hasDirectReviewRequest: requestKinds.includes('directReview'),
    hasTeamReviewRequest: requestKinds.includes('teamReview'),
    viewerReviewedAt: pullRequest.viewerLatestReview?.submittedAt ?? null,
    incompleteUntil: getLatestTime([
      getWindowStart(comments),
      getWindowStart({ totalCount: reviews.totalCount, nodes: reviewPosts }),
      ...partialUserReviews.map(review => review.submittedAt),
    ]),
  });
}

function parseIssue(subject: unknown): SubjectSnapshot {
  const issue = v.parse(issueSchema, subject);
  return createSnapshot(issue, {
    state: issue.closed ? 'closed' : 'open',
    posts: issue.comments.nodes.map(createComment),
    requestEvents: issue.timelineItems.nodes.flatMap(createRequestEvents),
    incompleteUntil: getWindowStart(issue.comments),
  });
}

function parseDiscussion(subject: unknown, updatedAt: number): SubjectSnapshot {
  const discussion = v.parse(discussionSchema, subject);
  const connections = [
    discussion.comments,
    ...discussion.comments.nodes.map(comment => comment.replies),
  ];
  return createSnapshot(discussion, {
    state: discussion.closed ? 'closed' : 'open',
    posts: connections.flatMap(connection => connection.nodes.map(createComment)),
    // A comment outside the window can have a reply of any age.
    incompleteUntil: isPartial(discussion.comments)
      ? updatedAt
      : getLatestTime(connections.map(getWindowStart)),
  });
}

function parseRelease(subject: unknown, subjectUrl: string | null): SubjectSnapshot | null {
  const { nodes } = v.parse(releasesSchema, subject);
  const release = nodes.find(node => subjectUrl?.endsWith(`/releases/${node?.databaseId}`));
  return release ? createSnapshot({ ...release, body: '' }) : null;
}

function createReview(review: ReviewNode): Post {
  return {
    kind: 'review',
    author: review.author,
    createdAt: review.submittedAt,
    body: review.body,
    inlineBodies: review.comments.nodes.map(comment => comment.body),
    hasUnfetchedInlineComments: isPartial(review.comments),
    verdict: getReviewVerdict(review.state),
  };
}

function createRequestEvents(event: TimelineEventNode): RequestEvent[] {
  const { actor, createdAt } = event;
  if (event.__typename === 'AssignedEvent') {
    return event.assignee?.isViewer ? [{ kind: 'assignment', actor, createdAt }] : [];
  }
  const kind = getReviewRequestKind(event.requestedReviewer);
  return kind ? [{ kind, actor, createdAt }] : [];
}

/** A team is null when the token lacks the read:org scope. */
function getReviewRequestKind(reviewer: ReviewerNode): 'directReview' | 'teamReview' | null {
  if (reviewer === null || reviewer.__typename === 'Team') {
    return 'teamReview';
  }
  return reviewer.isViewer ? 'directReview' : null;
}

function isPartial(connection: Connection<unknown>): boolean {
  return connection.totalCount > connection.nodes.length;
}

/** The time of the oldest fetched node, when older nodes exist. */
function getWindowStart(connection: Connection<{ createdAt: number }>): number | null {
  return isPartial(connection) ? (connection.nodes[0]?.createdAt ?? null) : null;
}

function getLatestTime(times: (number | null)[]): number | null {
  const knownTimes = times.filter(time => time !== null);
  return knownTimes.length > 0 ? Math.max(...knownTimes) : null;
}
