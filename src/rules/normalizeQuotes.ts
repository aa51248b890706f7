/** Replaces each smart quote with its ASCII form. Offsets in `text` are preserved. */
export function normalizeQuotes(text: string): string {
  return text.replace(/[“”„«»‘’‚]/g, quote => ('‘’‚'.includes(quote) ? "'" : '"'));
}
