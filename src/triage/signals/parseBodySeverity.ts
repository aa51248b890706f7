import type { Severity } from '../../types/signals';
import { findHighestSeverity } from '../parseSeverity';

/** Snyk: `![high severity](…)`. */
const BADGE_PATTERN = /!\[(\w+) severity\]/g;
/** `**Severity:** High`, or a "Severity" heading above the word. */
const LABEL_PATTERN = /^[#*_ -]{0,10}severity[:*_\s]{1,10}([a-z]+)/gm;
/** Renovate: `CVSS Score: 7.5 / 10 (High)`. */
const SCORE_PATTERN = /cvss score: [\d. /]+\((\w+)\)/g;
const RELEASE_NOTES_PATTERN = /(?:### |<summary>)(?:release notes|changelog)/;

/** The highest severity that a bot's `body` states as a finding. Prose does not count. */
export function parseBodySeverity(body: string): Severity | null {
  const text = body.toLowerCase();
  // Quoted release notes describe the dependency's history, not this subject's findings.
  const [ownText = ''] = text.split(RELEASE_NOTES_PATTERN, 1);
  const matches = [
    ...text.matchAll(BADGE_PATTERN),
    ...ownText.matchAll(LABEL_PATTERN),
    ...ownText.matchAll(SCORE_PATTERN),
  ];
  return findHighestSeverity(matches.map(([, word = '']) => word));
}
