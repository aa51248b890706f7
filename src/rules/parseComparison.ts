import { i18n } from '../i18n';
import { ExpressionSyntaxError } from './ExpressionSyntaxError';
import { findField, isBooleanField, type FieldName } from './fields';
import { parsePattern, parseSearchText, parseValue, parseValueList } from './parseLiterals';
import type { SyntaxNode } from './syntaxTree';
import type { TokenStream } from './TokenStream';

/** The tokens that can follow a complete condition. The `end` token has empty text. */
const CONDITION_TERMINATORS = ['and', 'or', ')', ''];

export function parseComparison(stream: TokenStream): SyntaxNode {
  const field = parseField(stream);
  if (isBooleanField(field) && CONDITION_TERMINATORS.includes(stream.peekToken().text)) {
    return { kind: 'in', field, values: ['true'] };
  }
  const operator = stream.readToken();
  switch (operator.text) {
    case '==':
      return { kind: 'in', field, values: [parseValue(stream, field)] };
    case '!=':
      return { kind: 'not', operand: { kind: 'in', field, values: [parseValue(stream, field)] } };
    case 'in':
      return { kind: 'in', field, values: parseValueList(stream, field) };
    case 'contains':
      return { kind: 'contains', field, text: parseSearchText(stream, field) };
    case 'matches':
      return { kind: 'matches', field, pattern: parsePattern(stream) };
    default: {
      const errorName = operator.text === 'not' ? 'misplacedNot' : 'missingOperator';
      const message = i18n.t(`rules:errors.${errorName}`, { field });
      throw new ExpressionSyntaxError(operator.start, message);
    }
  }
}

function parseField(stream: TokenStream): FieldName {
  const previous = stream.getPreviousText();
  const { kind, text, start } = stream.readToken();
  if (kind === 'end') {
    throw new ExpressionSyntaxError(start, i18n.t('rules:errors.missingCondition', { previous }));
  }
  if (kind !== 'word') {
    throw new ExpressionSyntaxError(start, i18n.t('rules:errors.missingField'));
  }
  const field = findField(text);
  if (!field) {
    throw new ExpressionSyntaxError(start, i18n.t('rules:errors.unknownField', { text }));
  }
  return field;
}
