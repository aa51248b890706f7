export const BUMPS = ['major', 'minor', 'patch'] as const;
export type Bump = (typeof BUMPS)[number];

export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Facts for the rules. A sync derives them, because the bodies that they come from are not stored. */
export interface ThreadSignals {
  bump: Bump | null;
}
