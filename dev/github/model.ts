import type { FakeAccount } from './accounts';

/** Behaviors of GitHub for which the evidence is incomplete. The app must work with every value. */
export interface FakeGitHubOptions {
  /** Whether `If-Modified-Since` filters a 200 response, or only selects between 200 and 304. */
  filtersConditionalListing: boolean;
  hasLastModifiedWhenEmpty: boolean;
  doneFilter: 'immediate' | 'delayed' | 'ignored';
  doneClearsUnread: boolean;
  reasonPolicy: 'priority' | 'latest';
  latestCommentUrlAfterPush: 'null' | 'subjectUrl';
  tokensExpire: boolean;
  teamReviewer: 'typename' | 'error';
}

export const DEFAULT_OPTIONS: FakeGitHubOptions = {
  filtersConditionalListing: false,
  hasLastModifiedWhenEmpty: false,
  doneFilter: 'immediate',
  doneClearsUnread: true,
  reasonPolicy: 'priority',
  latestCommentUrlAfterPush: 'subjectUrl',
  tokensExpire: false,
  teamReviewer: 'typename',
};

export interface FakeComment {
  id: number;
  /** Null for a deleted account. */
  author: FakeAccount | null;
  body: string;
  createdAt: number;
  isMinimized?: boolean;
  /** Only a discussion's comments have replies. */
  replies?: FakeComment[];
}

export interface InlineCommentInput {
  body: string;
  path?: string;
  diffHunk?: string;
  inReplyToId?: number;
  isResolved?: boolean;
  isOutdated?: boolean;
  isMinimized?: boolean;
}

export interface FakeInlineComment extends FakeComment, InlineCommentInput {}

export type ReviewState = 'APPROVED' | 'CHANGES_REQUESTED' | 'COMMENTED' | 'DISMISSED' | 'PENDING';

export interface FakeReview extends FakeComment {
  state: ReviewState;
  comments: FakeInlineComment[];
}

export type Reviewer = FakeAccount | 'viewerTeam' | 'otherTeam';

export interface FakeEvent {
  type: 'REVIEW_REQUESTED_EVENT' | 'ASSIGNED_EVENT';
  actor: FakeAccount;
  target: Reviewer;
  createdAt: number;
}

export interface FakeSubject {
  /** A `subject.type` of the notifications API. */
  type: string;
  repo: string;
  number: number;
  title: string;
  body: string | null;
  author: FakeAccount | null;
  state: 'open' | 'draft' | 'closed' | 'merged';
  checks: 'SUCCESS' | 'FAILURE' | 'PENDING' | null;
  headBranch: string;
  /** The owner of the fork that holds `headBranch`. */
  forkOwner?: string;
  diffStat?: { fileCount: number; additionCount: number; deletionCount: number };
  labels: string[];
  access: 'granted' | 'forbidden' | 'repositoryDeleted' | 'subjectDeleted';
  /** The repository's new name. The notification keeps the old one. */
  renamedTo?: string;
  /** Replaces the API path of `subject.url`; null makes the URL null. */
  apiPath?: string | null;
}
