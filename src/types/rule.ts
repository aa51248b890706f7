import type { Lane } from './actor';

export const RULE_ACTIONS = ['archive', 'collapse', 'alert', 'mute', 'setLane'] as const;
export type RuleAction = (typeof RULE_ACTIONS)[number];

/** The fields that the Rule Editor edits. */
export interface RuleDraft {
  name: string;
  expression: string;
  action: RuleAction;
  targetLane: Lane | null;
}

export interface Rule extends RuleDraft {
  id: string;
  enabled: boolean;
  /** The rule's index in evaluation order. */
  order: number;
  /** The expression is that of a preset. */
  isPreset: boolean;
}

/** Why a matching rule has no effect on an item. */
export type SkipReason =
  | 'alert'
  | 'mention'
  | 'assignment'
  | 'directReview'
  | 'humanRequest'
  | 'security'
  | 'unknownActivity'
  | 'manualOverride'
  | 'earlierRule';

export interface RuleOutcome {
  rule: Rule;
  /** Null when the rule applies. */
  skipReason: SkipReason | null;
}
