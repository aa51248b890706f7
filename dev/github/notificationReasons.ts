const REASON_PRIORITY = [
  'mention',
  'team_mention',
  'assign',
  'review_requested',
  'comment',
  'manual',
  'author',
  'state_change',
  'subscribed',
];

export const UNMUTING_REASONS = ['mention', 'assign', 'review_requested'];

export function hasHigherPriority(reason: string, otherReason: string): boolean {
  return REASON_PRIORITY.indexOf(reason) < REASON_PRIORITY.indexOf(otherReason);
}

export function findMentionReason(text: string, viewerLogin: string): string | null {
  const words = text.toLowerCase().split(/[\s,.:?!]+/);
  if (words.includes(`@${viewerLogin}`)) {
    return 'mention';
  }
  return words.some(word => word.startsWith('@acme/')) ? 'team_mention' : null;
}
