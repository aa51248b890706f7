import type { Post } from '../../types/subject';

/** `nit:`, `[nitpick]` and `**nitpick (non-blocking):**`. */
const NITPICK_PREFIX_PATTERN = /^[\W_]*(?:nit|nitpick|trivial)(?: \([^)]*\))?[*_]*[:\])]/i;
/** One of CodeRabbit's labels: `_🧹 Nitpick_ | _🔵 Trivial_`. */
const NITPICK_LABEL_PATTERN = /(?:^|\| )_(?::\w+:)?\W*(?:nitpick|trivial)(?: \([^)]*\))?_/i;

const POSTED_COUNT_PATTERN = /actionable comments posted: (\d+)/i;
/** The title of a section that has entries, such as `🧹 Nitpick comments (2)`. */
const SECTION_TITLE_PATTERN = /<summary>[^\w<]*([a-z][a-z ]*) \([1-9]\d*\)<\/summary>/g;
/** CodeRabbit lists its approving remarks under "Additional comments". */
const FINDING_SECTION_PATTERN = /^(?!additional ).*\bcomments\b/;

export type ReviewClass = 'actionable' | 'nitpickOnly' | 'noFindings';

/** A finding that was not fetched, or that has no nitpick marker, is actionable. */
export function classifyReview(review: Post): ReviewClass {
  const postedCount = Number(POSTED_COUNT_PATTERN.exec(review.body)?.[1] ?? 0);
  const sectionTitles = findFindingSectionTitles(review.body);
  const isActionable =
    review.hasUnfetchedInlineComments ||
    review.verdict === 'changesRequested' ||
    postedCount > review.inlineBodies.length ||
    !review.inlineBodies.every(isMarkedNitpick) ||
    sectionTitles.some(title => title !== 'nitpick comments');
  if (isActionable) {
    return 'actionable';
  }
  return review.inlineBodies.length + sectionTitles.length > 0 ? 'nitpickOnly' : 'noFindings';
}

function isMarkedNitpick(body: string): boolean {
  const [firstLine = ''] = body.trimStart().split('\n', 1);
  return NITPICK_PREFIX_PATTERN.test(firstLine) || NITPICK_LABEL_PATTERN.test(firstLine);
}

function findFindingSectionTitles(body: string): string[] {
  const matches = body.toLowerCase().matchAll(SECTION_TITLE_PATTERN);
  return Array.from(matches, ([, title = '']) => title).filter(title =>
    FINDING_SECTION_PATTERN.test(title),
  );
}
