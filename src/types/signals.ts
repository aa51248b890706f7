import type { ActorKind } from './actor';

export const BUMPS = ['major', 'minor', 'patch'] as const;
export type Bump = (typeof BUMPS)[number];

export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** One participant's review findings. A time is 0 when there is no such review. */
export interface ReviewerSummary {
  login: string;
  lastPostAt: number;
  lastNitpickAt: number;
  lastActionableAt: number;
  /** At `lastPostAt` there were new findings, and all of them were nitpicks. */
  isNitpickOnly: boolean;
}

/** Facts for the rules. A sync derives them, because the bodies that they come from are not stored. */
export interface ThreadSignals {
  bump: Bump | null;
  titleSeverity: Severity | null;
  /** The highest finding in the description of a security item. */
  bodySeverity: Severity | null;
  /** The author kinds for which this is a security item. The actor lists decide the actual kind. */
  securityAuthorKinds: ActorKind[];
  reviewers: ReviewerSummary[];
}
