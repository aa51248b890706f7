import type { Actor } from './actor';

export const SUBJECT_TYPES = [
  'PullRequest',
  'Issue',
  'Release',
  'Discussion',
  'CheckSuite',
  'Other',
] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export const SUBJECT_STATES = ['open', 'draft', 'closed', 'merged'] as const;
export type SubjectState = (typeof SUBJECT_STATES)[number];

export const CHECK_STATES = ['passed', 'failed', 'pending'] as const;
export type CheckState = (typeof CHECK_STATES)[number];

export type ReviewVerdict = 'approved' | 'changesRequested';

/** A subject's description, a comment or a review. */
export interface Post {
  kind: 'description' | 'comment' | 'review';
  author: Actor;
  createdAt: number;
  body: string;
  /** Bodies of a review's inline comments. */
  inlineBodies: string[];
  hasUnfetchedInlineComments: boolean;
  verdict: ReviewVerdict | null;
}

/** A timeline event that assigns the viewer, or requests a review from the viewer or a team. */
export interface RequestEvent {
  kind: 'assignment' | 'directReview' | 'teamReview';
  actor: Actor;
  createdAt: number;
}

/** One fetch of a subject, with complete bodies. It is summarized and never stored. */
export interface SubjectSnapshot {
  url: string;
  state: SubjectState | null;
  checks: CheckState | null;
  headBranch: string | null;
  description: Post;
  /** Comments and reviews, oldest first. */
  posts: Post[];
  /** Oldest first. */
  requestEvents: RequestEvent[];
  hasDirectReviewRequest: boolean;
  hasTeamReviewRequest: boolean;
  viewerReviewedAt: number | null;
  /** Posts up to this time may be missing from `posts`; null when none is missing. */
  incompleteUntil: number | null;
}
