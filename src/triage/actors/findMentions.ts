import { extractTextOutsideCode } from '../markdownText';

const MENTION_PATTERN = /\B@([a-z\d](?:[\w-]*[a-z\d])?(?:\/[\w-]+)?)/gi;
const URL_PATTERN = /\b(?:https?:\/\/|www\.)[!-~]+/gi;

/** The lowercase logins and `organization/team` names that `markdown` mentions outside code and URLs. */
export function findMentions(markdown: string): string[] {
  if (!markdown.includes('@')) {
    return [];
  }
  const matches = extractTextOutsideCode(markdown)
    .replace(URL_PATTERN, '')
    .matchAll(MENTION_PATTERN);
  return Array.from(matches, ([, name = '']) => name.toLowerCase());
}
