import { SEVERITIES, type Severity } from '../types/signals';
import { normalizeTitle, parseUpdateTitle } from './signals/parseUpdateTitle';

/** Includes the characters that join a word to a package name, a path or a compound. */
const WORD_PATTERN = /(?:[\p{L}\p{N}_/@-]|\b\.\b)+/gu;

const NAME_PHRASE_PATTERN = /\bthe \S+ (?:group|dependency)\b|\badvisory on \S+/g;

const DEPENDENCY_TYPE =
  '(?:(?:\\S+ )?(?:dependency|module|package|image|plugin|gem|crate|chart|release|hook|action)|requirements for|terraform)';
const NAME_LIST = '[^ ,]+(?:, [^ ,]+)*(?:,? and [^ ,]+)?';
const NAME_TERMINATOR =
  '$| (?:from|to|in|across|requirement|dependency set|monorepo|action|orb|docker|digest)\\b| v?\\d| [-([]';
/** The dependencies at the start of an update's description. */
const DEPENDENCY_NAMES_PATTERN = new RegExp(
  `^(?:${DEPENDENCY_TYPE} )?${NAME_LIST}(?=${NAME_TERMINATOR})`,
);

/** The most severe standalone severity word in `title` that is not a name. */
export function parseSeverity(title: string): Severity | null {
  const update = parseUpdateTitle(title);
  const text = update
    ? `${update.prefix} ${update.description.replace(DEPENDENCY_NAMES_PATTERN, '')}`
    : normalizeTitle(title);
  return findHighestSeverity(text.replace(NAME_PHRASE_PATTERN, '').match(WORD_PATTERN) ?? []);
}

/** `words` must be in lowercase. */
export function findHighestSeverity(words: string[]): Severity | null {
  const severityNames = words.map(word => (word === 'moderate' ? 'medium' : word));
  return SEVERITIES.find(severity => severityNames.includes(severity)) ?? null;
}
