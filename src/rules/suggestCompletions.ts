import { ENUM_VALUES, FIELD_NAMES, isBooleanField, type FieldName } from './fields';
import { getSyntaxContext, type SyntaxContext } from './getSyntaxContext';
import { quoteString } from './quoteString';
import { tokenize } from './tokenize';

const MAX_COMPLETION_COUNT = 20;

/** Literals that the user fills in, so the cursor stays inside their quotes. */
const EMPTY_STRING = '""';
const EMPTY_PATTERN = '"(?i)"';

/** The cached values of the free-text fields, most frequent first. */
export type KnownValues = Partial<Record<FieldName, string[]>>;

export interface Completion {
  text: string;
  /** The whole expression, and the cursor's offset in it, after `text` is inserted. */
  expression: string;
  cursor: number;
}

/** What can be inserted at `cursor`, or can replace the token that is being typed there. */
export function suggestCompletions(
  source: string,
  cursor: number,
  knownValues: KnownValues,
): Completion[] {
  const tokens = tokenize(source);
  const listCandidatesAt = (offset: number): string[] =>
    listCandidates(getSyntaxContext(tokens.filter(token => token.end <= offset)), knownValues);

  const typedToken = tokens.find(({ kind, start, end }) => {
    const isTerminated = kind === 'string' || kind === 'punctuation';
    return start < cursor && (isTerminated ? cursor < end : cursor <= end);
  });
  if (!typedToken) {
    return createCompletions(source, cursor, cursor, listCandidatesAt(cursor));
  }

  const { kind, text, start, end } = typedToken;
  const candidates = listCandidatesAt(start);
  const isComplete = candidates.some(candidate => candidate.toLowerCase() === text.toLowerCase());
  if (isComplete && cursor === end) {
    return createCompletions(source, cursor, cursor, listCandidatesAt(cursor));
  }
  const typedText = text
    .slice(0, cursor - start)
    .replace(/^["']/, '')
    .toLowerCase();
  const matches = candidates.filter(
    candidate => !isEmptyLiteral(candidate) && candidate.toLowerCase().includes(typedText),
  );
  // An unclosed string extends to the end of `source`, and the text after the cursor must remain.
  return createCompletions(source, start, kind === 'unclosedString' ? cursor : end, matches);
}

function listCandidates(
  { expected, field, openParenthesisCount }: SyntaxContext,
  knownValues: KnownValues,
): string[] {
  switch (expected) {
    case 'field':
      return [...FIELD_NAMES, 'not', '('];
    case 'operator':
      return field ? listOperators(field) : [];
    case 'value':
    case 'listValue':
      return field ? listValues(field, knownValues) : [];
    case 'pattern':
      return [EMPTY_PATTERN, EMPTY_STRING];
    case 'list':
      return ['['];
    case 'listSeparator':
      return [',', ']'];
    case 'connective':
      return openParenthesisCount > 0 ? ['and', 'or', ')'] : ['and', 'or'];
  }
}

function listOperators(field: FieldName): string[] {
  if (isBooleanField(field)) {
    return ['==', 'and', 'or'];
  }
  return ENUM_VALUES[field] ? ['==', '!=', 'in ['] : ['==', '!=', 'contains', 'matches', 'in ['];
}

function listValues(field: FieldName, knownValues: KnownValues): string[] {
  return (
    ENUM_VALUES[field]?.map(String) ?? [
      EMPTY_STRING,
      ...(knownValues[field] ?? []).map(quoteString),
    ]
  );
}

function isEmptyLiteral(text: string): boolean {
  return text === EMPTY_STRING || text === EMPTY_PATTERN;
}

/** Replaces the range from `start` to `end` with each of `texts`, with conventional spacing. */
function createCompletions(
  source: string,
  start: number,
  end: number,
  texts: string[],
): Completion[] {
  const before = source.slice(0, start).replace(/ $/, '');
  const after = source.slice(end).replace(/^ /, '');
  return texts.slice(0, MAX_COMPLETION_COUNT).map(text => {
    const head = before + getSeparator(before, text) + text;
    const separator = getSeparator(text, after);
    const cursor = isEmptyLiteral(text) ? head.length - 1 : head.length + separator.length;
    return { text, expression: head + separator + after, cursor };
  });
}

function getSeparator(left: string, right: string): string {
  return left === '' || /[([\n]$/.test(left) || /^[,)\]]/.test(right) ? '' : ' ';
}
