import { dropWhile, takeWhile } from 'es-toolkit';
import type { Bump } from '../../types/signals';
import type { Post } from '../../types/subject';
import { compareVersions } from './compareVersions';
import { parseUpdateTitle } from './parseUpdateTitle';

const CHANGE_PATTERN = /`([^`]+)` (?:->|→|➔) `([^`]+)`/;

/** A change of unknown size can be larger than any other except a major one. */
const SIZES_LARGEST_FIRST = ['major', null, 'minor', 'patch'] as const;

/** The largest change in the version table of a Renovate update. Null for any other subject. */
export function parseRenovateBump(
  title: string,
  { author, body }: Pick<Post, 'author' | 'body'>,
): Bump | null {
  // A self-hosted Renovate runs under any login.
  const isRenovate = /renovate/i.test(author.login) || body.includes('<!--renovate-debug:');
  if (!isRenovate || !parseUpdateTitle(title)) {
    return null;
  }
  const sizes = getFirstTableRows(body).map(row => {
    const [, from, to] = CHANGE_PATTERN.exec(row) ?? [];
    return from && to ? compareVersions(from, to) : null;
  });
  return SIZES_LARGEST_FIRST.find(size => sizes.includes(size)) ?? null;
}

/** Omits the header and the delimiter row. Later tables belong to the release notes. */
function getFirstTableRows(markdown: string): string[] {
  const lines = dropWhile(markdown.split('\n'), line => !line.startsWith('|'));
  return takeWhile(lines, line => line.startsWith('|')).slice(2);
}
