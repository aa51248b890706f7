import { compileRules } from '../../rules/compileRules';
import { updateRule } from '../../rules/ruleList';
import type { ActorLists } from '../../types/actor';
import type { Notification } from '../../types/notification';
import type { Rule, SkipReason } from '../../types/rule';
import type { Thread } from '../../types/thread';
import { classifyThread } from '../classifyThread';

export interface RuleMatch {
  notification: Notification;
  skipReason: SkipReason | null;
}

/** The `threads` that the rule `ruleId` matches when it is enabled together with the other `rules`. */
export function findRuleMatches(
  threads: Thread[],
  actorLists: ActorLists,
  rules: Rule[],
  ruleId: string,
): RuleMatch[] {
  const compiledRules = compileRules(updateRule(rules, ruleId, { enabled: true }));
  return threads.flatMap(thread => {
    const notification = classifyThread(thread, actorLists, compiledRules);
    const outcome = notification.ruleOutcomes.find(({ rule }) => rule.id === ruleId);
    return outcome ? [{ notification, skipReason: outcome.skipReason }] : [];
  });
}
