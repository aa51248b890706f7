import { i18n } from '../i18n';
import { ExpressionSyntaxError } from './ExpressionSyntaxError';
import { parseComparison } from './parseComparison';
import type { SyntaxNode } from './syntaxTree';
import type { Token } from './tokenize';
import { TokenStream } from './TokenStream';

export const MAX_EXPRESSION_LENGTH = 2000;
const MAX_NESTING_DEPTH = 32;

interface ExpressionError {
  /** One-based, in Unicode code points from the start of the expression. */
  column: number;
  message: string;
}

type ParseResult = { tree: SyntaxNode; error: null } | { tree: null; error: ExpressionError };

export function parseExpression(source: string): ParseResult {
  try {
    return { tree: parseSource(source), error: null };
  } catch (error) {
    if (!(error instanceof ExpressionSyntaxError)) {
      throw error;
    }
    const column = Array.from(source.slice(0, error.offset)).length + 1;
    return { tree: null, error: { column, message: error.message } };
  }
}

function parseSource(source: string): SyntaxNode {
  if (source.length > MAX_EXPRESSION_LENGTH) {
    const message = i18n.t('rules:errors.tooLong', { limit: MAX_EXPRESSION_LENGTH });
    throw new ExpressionSyntaxError(MAX_EXPRESSION_LENGTH, message);
  }
  const stream = new TokenStream(source);
  if (stream.peekToken().kind === 'end') {
    throw new ExpressionSyntaxError(0, i18n.t('rules:errors.empty'));
  }
  const tree = parseDisjunction(stream, 0);
  if (stream.peekToken().kind !== 'end') {
    throw createTrailingTokenError(stream.peekToken());
  }
  return tree;
}

function parseDisjunction(stream: TokenStream, depth: number): SyntaxNode {
  return parseOperands(stream, 'or', () =>
    parseOperands(stream, 'and', () => parseUnary(stream, depth)),
  );
}

function parseOperands(
  stream: TokenStream,
  kind: 'and' | 'or',
  parseOperand: () => SyntaxNode,
): SyntaxNode {
  const firstOperand = parseOperand();
  const operands = [firstOperand];
  while (stream.acceptToken(kind)) {
    operands.push(parseOperand());
  }
  return operands.length === 1 ? firstOperand : { kind, operands };
}

function parseUnary(stream: TokenStream, depth: number): SyntaxNode {
  const { text, start } = stream.peekToken();
  if (text !== 'not' && text !== '(') {
    return parseComparison(stream);
  }
  if (depth === MAX_NESTING_DEPTH) {
    const message = i18n.t('rules:errors.tooDeep', { limit: MAX_NESTING_DEPTH });
    throw new ExpressionSyntaxError(start, message);
  }
  stream.readToken();
  if (text === 'not') {
    return { kind: 'not', operand: parseUnary(stream, depth + 1) };
  }
  const group = parseDisjunction(stream, depth + 1);
  if (stream.acceptToken(')')) {
    return group;
  }
  throw stream.peekToken().kind === 'end'
    ? new ExpressionSyntaxError(start, i18n.t('rules:errors.unclosedParenthesis'))
    : createTrailingTokenError(stream.peekToken());
}

/** The error for a token that follows a complete condition. */
function createTrailingTokenError({ kind, text, start }: Token): ExpressionSyntaxError {
  if (text === ')' || text === ']') {
    return new ExpressionSyntaxError(start, i18n.t('rules:errors.unopenedBracket', { text }));
  }
  const errorName = kind === 'symbol' || text === ',' ? 'unknownConnective' : 'missingConnective';
  return new ExpressionSyntaxError(start, i18n.t(`rules:errors.${errorName}`, { text }));
}
