import type { Rule, RuleDraft } from '../types/rule';
import { isPresetExpression } from './templates';

/** Applies `draft` to the rule `ruleId`, or appends an enabled rule when `rules` has no such ID. */
export function upsertRule(rules: Rule[], ruleId: string, draft: RuleDraft): Rule[] {
  const expression = draft.expression.trim();
  const fields = {
    name: draft.name.trim(),
    expression,
    action: draft.action,
    targetLane: draft.action === 'setLane' ? draft.targetLane : null,
    isPreset: isPresetExpression(expression),
  };
  return rules.some(rule => rule.id === ruleId)
    ? updateRule(rules, ruleId, fields)
    : [...rules, { ...fields, id: ruleId, enabled: true, order: rules.length }];
}

export function updateRule(rules: Rule[], ruleId: string, changes: Partial<Rule>): Rule[] {
  return rules.map(rule => (rule.id === ruleId ? { ...rule, ...changes } : rule));
}

export function removeRule(rules: Rule[], ruleId: string): Rule[] {
  return renumberRules(rules.filter(rule => rule.id !== ruleId));
}

/** Inserts `rule` at `index`, or moves it there when `rules` contains it. */
export function insertRule(rules: Rule[], rule: Rule, index: number): Rule[] {
  const otherRules = rules.filter(({ id }) => id !== rule.id);
  return renumberRules([...otherRules.slice(0, index), rule, ...otherRules.slice(index)]);
}

/** A rule whose `order` is unchanged keeps its identity, so it is not compiled again. */
function renumberRules(rules: Rule[]): Rule[] {
  return rules.map((rule, order) => (rule.order === order ? rule : { ...rule, order }));
}
