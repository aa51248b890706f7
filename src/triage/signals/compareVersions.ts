import type { Bump } from '../../types/signals';

/** An optional requirement operator, one to four integers and an optional suffix. */
const VERSION_PATTERN =
  /^(~>|~=|~|\^|==|=)? ?v?(\d+(?:\.\d+){0,3})((?:[-+._]?[a-z]|[-+_]\d)[\w.+-]*)?$/;
const COMMIT_SHA_PATTERN = /^[\da-f]{7,}$/;
const WILDCARD_SUFFIX_PATTERN = /^\.x\b/;
const ZERO_PADDED_PART_PATTERN = /\b0\d/;
const PRERELEASE_SUFFIX_PATTERNS = [
  /(?:^|[^a-z])(?:alpha|beta|rc|cr|ea|pre|prerelease|preview|milestone)(?![a-z])/,
  /(?:^|[^a-z])(?:dev|next|canary|nightly|snapshot|experimental|insiders|unstable)(?![a-z])/,
  // Python's `b1` and Maven's `-M2`.
  /^[-.]?[abm]\.?\d+\b/,
  // The timestamp of a Go pseudo-version.
  /\d{14}-/,
];
const MIN_CALENDAR_YEAR = 1900;
const BUMP_BY_PART_INDEX: Bump[] = ['major', 'minor', 'patch', 'patch'];

interface Version {
  operator: string;
  parts: number[];
  suffix: string;
}

/** The size of the update from `fromText` to `toText`. Null when it is unknown or no upgrade. */
export function compareVersions(fromText: string, toText: string): Bump | null {
  const from = parseVersion(fromText.toLowerCase());
  const to = parseVersion(toText.toLowerCase());
  if (!from || !to || from.operator !== to.operator) {
    return null;
  }
  const bump = compareParts(from.parts, to.parts);
  const isSameStableVariant =
    from.suffix === to.suffix &&
    !PRERELEASE_SUFFIX_PATTERNS.some(pattern => pattern.test(to.suffix));
  return bump === 'major' || isSameStableVariant ? bump : null;
}

function compareParts(fromParts: number[], toParts: number[]): Bump | null {
  for (const [index, bump] of BUMP_BY_PART_INDEX.entries()) {
    const difference = (toParts[index] ?? 0) - (fromParts[index] ?? 0);
    if (difference !== 0) {
      return difference > 0 ? bump : null;
    }
  }
  return null;
}

/** Null for a range, a wildcard, a commit SHA and a calendar version. */
function parseVersion(text: string): Version | null {
  const [, operator = '', numbers, suffix = ''] = VERSION_PATTERN.exec(text) ?? [];
  if (!numbers || COMMIT_SHA_PATTERN.test(text) || WILDCARD_SUFFIX_PATTERN.test(suffix)) {
    return null;
  }
  const isCalendarVersion =
    parseInt(numbers, 10) >= MIN_CALENDAR_YEAR || ZERO_PADDED_PART_PATTERN.test(numbers);
  return isCalendarVersion ? null : { operator, parts: numbers.split('.').map(Number), suffix };
}
