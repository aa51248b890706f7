import type { FakeAccount } from '../accounts';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeComment, FakeEvent, FakeInlineComment, FakeReview, Reviewer } from '../model';
import { formatTimestamp, getAvatarUrl } from '../urls';
import { createConnection, TypedError, type PageArguments } from './connections';

/** GraphQL's `id`, which REST reports as `node_id`. */
export function getNodeId(comment: FakeComment): string {
  return `C_${comment.id}`;
}

export function createActorNode(github: FakeGitHub, account: FakeAccount | null): object | null {
  return (
    account && {
      __typename: account.type,
      login: account.login,
      avatarUrl: getAvatarUrl(github.webUrl, account),
      isViewer: account === github.viewer,
    }
  );
}

export function createCommentNode(github: FakeGitHub, comment: FakeComment): object {
  return {
    id: getNodeId(comment),
    author: createActorNode(github, comment.author),
    body: comment.body,
    createdAt: formatTimestamp(comment.createdAt),
    isMinimized: comment.isMinimized ?? false,
    replies: (page: PageArguments) =>
      createConnection(comment.replies ?? [], page, reply => createCommentNode(github, reply)),
  };
}

export function createReviewNode(github: FakeGitHub, review: FakeReview): object {
  return {
    ...createCommentNode(github, review),
    state: review.state,
    submittedAt: review.state === 'PENDING' ? null : formatTimestamp(review.createdAt),
    comments: (page: PageArguments) =>
      createConnection(review.comments, page, comment => createCommentNode(github, comment)),
  };
}

export function createReviewThreadNode(
  github: FakeGitHub,
  rootComment: FakeInlineComment,
  inlineComments: FakeInlineComment[],
): object {
  const replies = inlineComments.filter(comment => comment.inReplyToId === rootComment.id);
  return {
    isResolved: rootComment.isResolved ?? false,
    isOutdated: rootComment.isOutdated ?? false,
    comments: (page: PageArguments) =>
      createConnection([rootComment, ...replies], page, comment =>
        createCommentNode(github, comment),
      ),
  };
}

export function createReviewerNode(github: FakeGitHub, reviewer: Reviewer): object | null {
  if (typeof reviewer !== 'string') {
    return createActorNode(github, reviewer);
  }
  if (github.options.teamReviewer === 'error') {
    throw new TypedError('FORBIDDEN', 'Resource not accessible by integration');
  }
  const rejectTeamField = (): never => {
    throw new TypedError('INSUFFICIENT_SCOPES', "This field requires the scope 'read:org'.");
  };
  return { __typename: 'Team', name: rejectTeamField, slug: rejectTeamField };
}

export function createEventNode(github: FakeGitHub, event: FakeEvent): object {
  const createTargetNode = (): object | null => createReviewerNode(github, event.target);
  return {
    __typename: event.type === 'ASSIGNED_EVENT' ? 'AssignedEvent' : 'ReviewRequestedEvent',
    createdAt: formatTimestamp(event.createdAt),
    actor: createActorNode(github, event.actor),
    assignee: createTargetNode,
    requestedReviewer: createTargetNode,
  };
}
