import type { RE2JS } from 're2js';
import type { FieldName, FieldValue } from './fields';

/** `==` is `in` with one value, and `!=` is its negation. `values` and `text` are in lowercase. */
export type SyntaxNode =
  | { kind: 'and' | 'or'; operands: SyntaxNode[] }
  | { kind: 'not'; operand: SyntaxNode }
  | ComparisonNode;

export type ComparisonNode =
  | { kind: 'in'; field: FieldName; values: FieldValue[] }
  | { kind: 'contains'; field: FieldName; text: string }
  | { kind: 'matches'; field: FieldName; pattern: RE2JS };

export function listComparisons(node: SyntaxNode): ComparisonNode[] {
  switch (node.kind) {
    case 'and':
    case 'or':
      return node.operands.flatMap(listComparisons);
    case 'not':
      return listComparisons(node.operand);
    default:
      return [node];
  }
}
