import { normalizeQuotes } from './normalizeQuotes';

// In priority order. Together they match every character except whitespace.
const TOKEN_PATTERNS = [
  ['string', /"(?:\\[^]|[^"\\])*"|'(?:\\[^]|[^'\\])*'/],
  ['unclosedString', /["'][^]*/],
  ['punctuation', /[()[\],]/],
  ['symbol', /[!=&|<>]+/],
  ['keyword', /(?:and|or|not|contains|matches|in)(?![^\s"'()[\],!=&|<>])/],
  ['word', /[^\s"'()[\],!=&|<>]+(?:\[bot\])?/],
] as const;

const TOKEN_PATTERN = new RegExp(
  TOKEN_PATTERNS.map(([, pattern]) => `(${pattern.source})`).join('|'),
  'gi',
);

export type TokenKind = (typeof TOKEN_PATTERNS)[number][0] | 'end';

export interface Token {
  kind: TokenKind;
  /** The source text with ASCII quotes. A keyword is in lowercase. */
  text: string;
  start: number;
  end: number;
}

/** Accepts any `source`, so that an unfinished expression can be highlighted and completed. */
export function tokenize(source: string): Token[] {
  return Array.from(normalizeQuotes(source).matchAll(TOKEN_PATTERN), match => {
    const [text, ...groups] = match;
    const kind = TOKEN_PATTERNS[groups.indexOf(text)]?.[0] ?? 'word';
    return {
      kind,
      text: kind === 'keyword' ? text.toLowerCase() : text,
      start: match.index,
      end: match.index + text.length,
    };
  });
}
