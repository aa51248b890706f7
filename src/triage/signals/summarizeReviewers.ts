import { uniq } from 'es-toolkit';
import type { ReviewerSummary } from '../../types/signals';
import type { Post } from '../../types/subject';
import type { Thread } from '../../types/thread';
import { classifyReview, type ReviewClass } from './classifyReview';

/** Merges `posts` into the stored summaries, which cover the reviews outside the fetched window. */
export function summarizeReviewers(thread: Thread, posts: Post[]): ReviewerSummary[] {
  const logins = uniq([
    ...thread.signals.reviewers.map(reviewer => reviewer.login),
    ...posts.filter(post => post.kind === 'review').map(review => review.author.login),
  ]);
  return logins
    .map(login => summarizeReviewer(thread, posts, login))
    .filter(reviewer => reviewer.lastNitpickAt > 0 || reviewer.lastActionableAt > 0);
}

function summarizeReviewer(thread: Thread, allPosts: Post[], login: string): ReviewerSummary {
  const stored = thread.signals.reviewers.find(reviewer => reviewer.login === login);
  const posts = allPosts.filter(post => post.author.login === login);
  const reviews = posts
    .filter(post => post.kind === 'review')
    .map(review => ({ createdAt: review.createdAt, reviewClass: classifyReview(review) }));
  const getReviewTimes = (reviewClass: ReviewClass): number[] =>
    reviews.filter(review => review.reviewClass === reviewClass).map(review => review.createdAt);

  const lastPostAt = Math.max(stored?.lastPostAt ?? 0, ...posts.map(post => post.createdAt));
  const lastNitpickAt = Math.max(stored?.lastNitpickAt ?? 0, ...getReviewTimes('nitpickOnly'));
  const lastActionableAt = Math.max(stored?.lastActionableAt ?? 0, ...getReviewTimes('actionable'));
  // Only the reviewer's own activity changes the summary, so reading the thread does not.
  if (stored?.lastPostAt === lastPostAt && stored.lastActionableAt === lastActionableAt) {
    return stored;
  }

  const { initiallyReadUntil, lastReadAt, dismissedUntil } = thread;
  const readUntil = Math.max(initiallyReadUntil, lastReadAt ?? 0, dismissedUntil);
  const isNew = (time: number): boolean => time > readUntil || time === lastPostAt;
  const isNitpickOnly = isNew(lastNitpickAt) && !isNew(lastActionableAt);
  return { login, lastPostAt, lastNitpickAt, lastActionableAt, isNitpickOnly };
}
