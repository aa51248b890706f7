import type { CheckState, ReviewVerdict } from '../../types/subject';

const CHECK_STATE_BY_ROLLUP_STATE: Record<string, CheckState> = {
  SUCCESS: 'passed',
  FAILURE: 'failed',
  ERROR: 'failed',
  PENDING: 'pending',
  EXPECTED: 'pending',
};

const VERDICT_BY_REVIEW_STATE: Record<string, ReviewVerdict> = {
  APPROVED: 'approved',
  CHANGES_REQUESTED: 'changesRequested',
};

export function getCheckState(statusCheckRollup: { state: string } | null): CheckState | null {
  return (statusCheckRollup && CHECK_STATE_BY_ROLLUP_STATE[statusCheckRollup.state]) ?? null;
}

export function getReviewVerdict(reviewState: string): ReviewVerdict | null {
  return VERDICT_BY_REVIEW_STATE[reviewState] ?? null;
}
