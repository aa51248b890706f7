import { compact, uniq } from 'es-toolkit';

/** The login of a managed enterprise account contains an underscore. */
const LOGIN_PATTERN = /^[a-z\d][a-z\d_-]{0,38}(\[bot\])?$/i;

const SEPARATORS = /[\s,;，、]+/;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060]/g;
const LEADING_PUNCTUATION = /^["'`‘’‚“”„«»@]+/;
/** A phone's keyboard inserts a period for two spaces. */
const TRAILING_PUNCTUATION = /["'`‘’“”«».]{1,3}$/;

interface ParsedLogins {
  /** Lowercase and distinct. */
  logins: string[];
  /** As typed. */
  invalidEntries: string[];
}

/** Reads a typed or pasted list of GitHub logins. */
export function parseLogins(text: string): ParsedLogins {
  const entries = compact(
    text
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/\s+/g, ' ')
      .replace(/ ?\[ ?bot ?\]/gi, '[bot]')
      .split(SEPARATORS)
      .map(entry => entry.replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, '')),
  );
  return {
    logins: uniq(
      entries.filter(entry => LOGIN_PATTERN.test(entry)).map(entry => entry.toLowerCase()),
    ),
    invalidEntries: entries.filter(entry => !LOGIN_PATTERN.test(entry)),
  };
}
