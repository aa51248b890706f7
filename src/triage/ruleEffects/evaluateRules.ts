import type { CompiledRule } from '../../rules/compileRules';
import { createRuleInput, type FieldValues } from '../../rules/ruleInput';
import type { Notification } from '../../types/notification';
import type { RuleOutcome } from '../../types/rule';
import { findSkipReason } from './findSkipReason';
import { LANE_BY_ACTOR_KIND } from '../actors/laneByActorKind';

/** The outcome of each of `rules` that matches `item`, which no rule has changed yet. */
export function evaluateRules(item: Notification, rules: CompiledRule[]): RuleOutcome[] {
  const matchingRules = findMatchingRules(item, rules);
  const isAlert = matchingRules.some(({ rule }) => rule.action === 'alert');
  const outcomes: RuleOutcome[] = [];
  for (const compiledRule of matchingRules) {
    const { rule } = compiledRule;
    const isActionApplied = outcomes.some(
      outcome => outcome.skipReason === null && outcome.rule.action === rule.action,
    );
    const skipReason = isActionApplied
      ? 'earlierRule'
      : findSkipReason(item, compiledRule, isAlert);
    outcomes.push({ rule, skipReason });
  }
  return outcomes;
}

function findMatchingRules(item: Notification, rules: CompiledRule[]): CompiledRule[] {
  const fieldValues = getFieldValues(item);
  const input = createRuleInput(fieldValues);
  if (!item.security || item.authorKind === null) {
    return rules.filter(rule => rule.matchesInput(input));
  }
  // An alert rule also matches with the author as the actor, so a reply does not end the alert.
  const authorInput = createRuleInput({
    ...fieldValues,
    actor: fieldValues.author,
    actorKind: item.authorKind,
    lane: LANE_BY_ACTOR_KIND[item.authorKind],
  });
  return rules.filter(
    ({ rule, matchesInput }) =>
      matchesInput(input) || (rule.action === 'alert' && matchesInput(authorInput)),
  );
}

function getFieldValues(item: Notification): FieldValues {
  const { details, actorLogin } = item;
  const isNitpickOnly = item.signals.reviewers.some(
    reviewer => reviewer.isNitpickOnly && reviewer.login === actorLogin,
  );
  return {
    actor: actorLogin,
    title: item.title,
    repo: item.repo,
    reason: item.reason,
    actorKind: item.actorKind,
    author: details?.creation.actor.login ?? null,
    type: item.subjectType,
    lane: item.defaultLane,
    state: details?.state ?? null,
    checks: details?.checks ?? null,
    reviewRequest: details?.reviewRequest ?? null,
    bump: item.bump,
    severity: item.severity,
    security: String(item.security),
    nitpickOnly: String(isNitpickOnly),
  };
}
