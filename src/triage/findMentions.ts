import { extractTextOutsideCode } from './markdownText';

const MENTION_PATTERN = /(?:^|[^\w/])@([a-z\d](?:[\w-]*[a-z\d])?(?:\/[\w-]+)?)/gi;

/** The lowercase logins and `organization/team` names that `markdown` mentions outside code. */
export function findMentions(markdown: string): string[] {
  if (!markdown.includes('@')) {
    return [];
  }
  const matches = extractTextOutsideCode(markdown).matchAll(MENTION_PATTERN);
  return Array.from(matches, ([, name = '']) => name.toLowerCase());
}
