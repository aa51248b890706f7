import type { RE2JS } from 're2js';

/** Plain words that `|` separates, and nothing else: `flaky|timed out`. */
const WORD_LIST = /^[\w |-]+$/;
/** A leading word or group of words that no quantifier makes optional, and the remainder. */
const LEADING_WORDS = /^(?:\^|\\b)*(?:\((?:\?:)?([\w |-]+)\)|([\w -]+))(?![?*{])([^]*)$/;
/** Syntax that can add an alternative, or attach a later quantifier to the leading words. */
const UNSUPPORTED_REMAINDER = /\||\(\?|\\Q/;

/**
 * Gives the result of `pattern.test`, which takes about 12 µs for a title without a JIT. Text that
 * lacks the pattern's required words is rejected first, and other results are cached.
 */
export function createPatternTester(pattern: RE2JS): (text: string) => boolean {
  // An alternation of plain words cannot backtrack, so the native engine is linear for it too.
  const prefilter = new RegExp(findRequiredWords(pattern.pattern()), 'iu');
  const results = new Map<string, boolean>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = prefilter.test(text) && pattern.test(text);
      results.set(text, result);
    }
    return result;
  };
}

/** Words, separated by `|`, of which every match contains one. Empty when they are not known. */
function findRequiredWords(patternSource: string): string {
  const source = patternSource.replace(/^\(\?i\)/, '');
  if (WORD_LIST.test(source)) {
    return source;
  }
  const [, groupWords, word, remainder = ''] = LEADING_WORDS.exec(source) ?? [];
  return UNSUPPORTED_REMAINDER.test(remainder) ? '' : (groupWords ?? word ?? '');
}
