import { BUMPS, type Bump } from '../types/signals';
import { compareVersions } from './signals/compareVersions';
import { parseUpdateTitle } from './signals/parseUpdateTitle';

// Each side of a pair includes every constraint of a compound range such as `^6.4 || ^7.0`, so that
// one constraint is never compared alone.
const OPERATOR = '(?:[<>=!~^]+ ?)?';
const CONSTRAINT = `${OPERATOR}[^ ,()➔→]+`;
const NUMERIC_CONSTRAINT = `${OPERATOR}v?\\d[^ ,()➔→]*`;
const SEPARATOR = '(?:, ?| (?:\\|\\|?|&&|-|or|and) | (?=[<>=!~^]))';
const OLD_RANGE = `((?:${NUMERIC_CONSTRAINT}${SEPARATOR})*${CONSTRAINT})`;
const NEW_RANGE = `(${CONSTRAINT}(?:${SEPARATOR}${NUMERIC_CONSTRAINT})*)`;

const PAIR_PATTERNS = [
  new RegExp(`(?:^|[ (])from ${OLD_RANGE} to ${NEW_RANGE}`, 'g'),
  new RegExp(`(?:^|[ (])${OLD_RANGE} ?[➔→] ?${NEW_RANGE}`, 'g'),
];

/** Renovate shortens the target version only for a major update. */
const BARE_MAJOR_PATTERN = /(?:^| )to v\d+(?: |$)/;

/** The size of the dependency update that `title` describes. Null when the title does not show it. */
export function parseBump(title: string): Bump | null {
  const description = parseUpdateTitle(title)?.description;
  if (description === undefined) {
    return null;
  }
  const [pair, secondPair] = PAIR_PATTERNS.flatMap(pattern => [...description.matchAll(pattern)]);
  if (!pair) {
    const statedBump = BUMPS.find(bump => description.includes(` (${bump})`));
    return statedBump ?? (BARE_MAJOR_PATTERN.test(description) ? 'major' : null);
  }
  const [, oldRange = '', newRange = ''] = pair;
  return secondPair ? null : compareVersions(oldRange, newRange.replace(/[.:;]$/, ''));
}
