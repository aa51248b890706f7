import type { Rule } from '../types/rule';
import { compilePredicate, type Predicate } from './compilePredicate';
import { parseExpression } from './parseExpression';
import { listComparisons } from './syntaxTree';

export interface CompiledRule {
  rule: Rule;
  matchesInput: Predicate;
  /** The expression uses the `security` field, which permits the rule to hide a security item. */
  namesSecurity: boolean;
}

const compiledRules = new WeakMap<Rule, CompiledRule>();

/** The enabled `rules`, in the same order. Each rule object is compiled once. */
export function compileRules(rules: Rule[]): CompiledRule[] {
  return rules
    .filter(rule => rule.enabled)
    .map(rule => {
      const compiledRule = compiledRules.get(rule) ?? compileRule(rule);
      compiledRules.set(rule, compiledRule);
      return compiledRule;
    });
}

/** A rule whose expression does not parse matches nothing. */
function compileRule(rule: Rule): CompiledRule {
  const { tree } = parseExpression(rule.expression);
  if (!tree) {
    return { rule, matchesInput: () => false, namesSecurity: false };
  }
  return {
    rule,
    matchesInput: compilePredicate(tree),
    namesSecurity: listComparisons(tree).some(comparison => comparison.field === 'security'),
  };
}
