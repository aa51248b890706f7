import { findField, type FieldName } from './fields';
import type { Token } from './tokenize';

type ExpectedToken =
  | 'field'
  | 'operator'
  | 'value'
  | 'pattern'
  | 'list'
  | 'listValue'
  | 'listSeparator'
  | 'connective';

export interface SyntaxContext {
  expected: ExpectedToken;
  /** The field of the last comparison; undefined when it is unknown. */
  field?: FieldName;
  openParenthesisCount: number;
}

/** What can follow `tokens`, which are the start of an expression and may contain errors. */
export function getSyntaxContext(tokens: Token[]): SyntaxContext {
  const context: SyntaxContext = { expected: 'field', openParenthesisCount: 0 };
  for (const { text } of tokens) {
    if (text === '(' || text === ')') {
      context.openParenthesisCount += text === '(' ? 1 : -1;
    }
    if (context.expected === 'field') {
      context.field = findField(text);
    }
    context.expected = getNextExpected(context.expected, text);
  }
  return context;
}

function getNextExpected(expected: ExpectedToken, tokenText: string): ExpectedToken {
  switch (tokenText) {
    case 'and':
    case 'or':
    case 'not':
    case '(':
      return 'field';
    case '==':
    case '!=':
    case 'contains':
      return 'value';
    case 'matches':
      return 'pattern';
    case 'in':
      return 'list';
    case '[':
    case ',':
      return 'listValue';
    case ']':
    case ')':
      return 'connective';
    default:
      if (expected === 'field') {
        return 'operator';
      }
      return expected === 'listValue' ? 'listSeparator' : 'connective';
  }
}
