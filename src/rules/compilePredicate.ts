import { partition } from 'es-toolkit';
import { createPatternTester } from './createPatternTester';
import type { RuleInput } from './ruleInput';
import { listComparisons, type ComparisonNode, type SyntaxNode } from './syntaxTree';

export type Predicate = (input: RuleInput) => boolean;

/** Builds closures, so that evaluation does not walk the syntax tree. */
export function compilePredicate(node: SyntaxNode): Predicate {
  switch (node.kind) {
    case 'and':
      return compileOperands(node.operands).reduce(
        (left, right) => input => left(input) && right(input),
      );
    case 'or':
      return compileOperands(node.operands).reduce(
        (left, right) => input => left(input) || right(input),
      );
    case 'not': {
      const operand = compilePredicate(node.operand);
      return input => !operand(input);
    }
    default:
      return compileComparison(node);
  }
}

/** Operands with a regular expression come last, so that short-circuiting can skip them. */
function compileOperands(operands: SyntaxNode[]): Predicate[] {
  const [slowOperands, fastOperands] = partition(operands, operand =>
    listComparisons(operand).some(comparison => comparison.kind === 'matches'),
  );
  return [...fastOperands, ...slowOperands].map(compilePredicate);
}

function compileComparison(node: ComparisonNode): Predicate {
  const { field } = node;
  switch (node.kind) {
    case 'in': {
      const { values } = node;
      return input => values.includes(input.lowercaseValues[field]);
    }
    case 'contains': {
      const { text } = node;
      return input => input.lowercaseValues[field]?.includes(text) ?? false;
    }
    case 'matches': {
      const testPattern = createPatternTester(node.pattern);
      return input => {
        const value = input.values[field];
        return value !== null && testPattern(value);
      };
    }
  }
}
