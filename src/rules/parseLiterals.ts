import { RE2JS, RE2JSSyntaxException } from 're2js';
import { i18n } from '../i18n';
import { ExpressionSyntaxError } from './ExpressionSyntaxError';
import { ENUM_VALUES, type FieldName, type FieldValue } from './fields';
import { unescapeString } from './quoteString';
import type { Token } from './tokenize';
import type { TokenStream } from './TokenStream';

/** Matching time is proportional to the instruction count, which `{n}` multiplies. */
const MAX_PATTERN_INSTRUCTION_COUNT = 1000;

export function parseValue(stream: TokenStream, field: FieldName): FieldValue {
  const token = readLiteral(stream);
  const isNull = token.text.toLowerCase() === 'null';
  const value = isNull ? null : getComparableText(token, field);
  const enumValues = ENUM_VALUES[field];
  if (enumValues && !enumValues.some(candidate => (candidate?.toLowerCase() ?? null) === value)) {
    const values = enumValues.map(String).join(', ');
    const message = i18n.t('rules:errors.impossibleValue', { field, values });
    throw new ExpressionSyntaxError(token.start, message);
  }
  return value;
}

/** Accepts a trailing comma. */
export function parseValueList(stream: TokenStream, field: FieldName): FieldValue[] {
  const opening = stream.readToken();
  if (opening.text !== '[') {
    throw new ExpressionSyntaxError(opening.start, i18n.t('rules:errors.missingList'));
  }
  const values = [parseValue(stream, field)];
  while (stream.acceptToken(',') && stream.peekToken().text !== ']') {
    values.push(parseValue(stream, field));
  }
  const closing = stream.readToken();
  if (closing.text === ']') {
    return values;
  }
  throw closing.kind === 'word' || closing.kind === 'string'
    ? new ExpressionSyntaxError(closing.start, i18n.t('rules:errors.missingComma'))
    : new ExpressionSyntaxError(opening.start, i18n.t('rules:errors.unclosedList'));
}

export function parseSearchText(stream: TokenStream, field: FieldName): string {
  const token = readLiteral(stream);
  return requireText(getComparableText(token, field), token);
}

export function parsePattern(stream: TokenStream): RE2JS {
  const token = readLiteral(stream);
  if (token.kind !== 'string') {
    throw new ExpressionSyntaxError(token.start, i18n.t('rules:errors.unquotedPattern'));
  }
  const pattern = compilePattern(requireText(token.text.slice(1, -1), token), token);
  if (pattern.programSize() > MAX_PATTERN_INSTRUCTION_COUNT) {
    const limit = MAX_PATTERN_INSTRUCTION_COUNT;
    throw new ExpressionSyntaxError(token.start, i18n.t('rules:errors.patternTooLarge', { limit }));
  }
  return pattern;
}

function compilePattern(source: string, token: Token): RE2JS {
  try {
    return RE2JS.compile(source);
  } catch (error) {
    if (!(error instanceof RE2JSSyntaxException)) {
      throw error;
    }
    const message = i18n.t('rules:errors.invalidPattern', { cause: error.getDescription() });
    throw new ExpressionSyntaxError(token.start, message);
  }
}

function readLiteral(stream: TokenStream): Token {
  const previous = stream.getPreviousText();
  const token = stream.readToken();
  if (token.kind === 'unclosedString') {
    throw new ExpressionSyntaxError(token.start, i18n.t('rules:errors.unclosedQuote'));
  }
  if (token.kind !== 'string' && token.kind !== 'word') {
    throw new ExpressionSyntaxError(token.start, i18n.t('rules:errors.missingValue', { previous }));
  }
  return token;
}

/** Refuses empty `text`, which would match every item. */
function requireText(text: string, token: Token): string {
  if (text === '') {
    throw new ExpressionSyntaxError(token.start, i18n.t('rules:errors.emptyText'));
  }
  return text;
}

/** Only a title can contain a space or an `@`, so for other fields `" @Mara "` means `mara`. */
function getComparableText({ kind, text }: Token, field: FieldName): string {
  const content = (kind === 'string' ? unescapeString(text.slice(1, -1)) : text).toLowerCase();
  return field === 'title' ? content : content.trim().replace(/^@/, '');
}
