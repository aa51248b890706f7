import type { Actor } from './actor';
import type { CheckState, ReviewVerdict, SubjectState } from './subject';
import type { RequestFailure } from './sync';

export type ReviewOutcome = ReviewVerdict | 'commented' | 'dismissed';

export type ReviewDecision = ReviewVerdict | 'required';

/** A description, a comment, an inline comment or the summary of a review. */
export interface ConversationPost {
  /** GitHub's node ID. */
  id: string;
  author: Actor;
  /** When other people could first see the post, on GitHub's clock. */
  publishedAt: number;
  body: string;
  /** A maintainer has hidden the post on GitHub. */
  isMinimized: boolean;
  /** Null unless the post is a review. */
  reviewOutcome: ReviewOutcome | null;
}

export interface ReviewThread {
  id: string;
  /** The `id` of the review that started the thread. */
  reviewId: string | null;
  path: string;
  /** Empty for a comment on a whole file. */
  diffHunk: string;
  isResolved: boolean;
  isOutdated: boolean;
  /** Oldest first. */
  comments: [ConversationPost, ...ConversationPost[]];
}

export interface PullRequestChanges {
  /** `owner:branch` for a branch of a fork. */
  headBranch: string;
  baseBranch: string;
  fileCount: number;
  additionCount: number;
  deletionCount: number;
}

/** A pull request or an issue with all of its posts. */
export interface Conversation {
  title: string;
  state: SubjectState;
  labels: string[];
  /** Null for an issue. */
  changes: PullRequestChanges | null;
  checks: CheckState | null;
  reviewDecision: ReviewDecision | null;
  description: ConversationPost;
  /** Comments and submitted reviews. */
  posts: ConversationPost[];
  reviewThreads: ReviewThread[];
  /** The query for the checks, the review decision and the thread states failed. */
  isStatusMissing: boolean;
  /** A list has more pages than the page limit admits. */
  isTruncated: boolean;
  /** Device time. */
  fetchedAt: number;
}

export type ConversationFailure = RequestFailure | 'offline' | 'missingScope';
