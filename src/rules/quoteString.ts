import { normalizeQuotes } from './normalizeQuotes';

/** The string literal that equals `value` under `==`, `!=`, `contains` and `in`. */
export function quoteString(value: string): string {
  return `"${normalizeQuotes(value).replace(/["\\]/g, '\\$&')}"`;
}

/** Resolves the escaped quotes and backslashes in a literal's `content`. Other backslashes stay. */
export function unescapeString(content: string): string {
  return content.replace(/\\(["'\\])/g, '$1');
}
