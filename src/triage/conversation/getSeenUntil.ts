import type { Conversation } from '../../types/conversation';
import type { Thread } from '../../types/thread';

/**
 * The time up to which the viewer has seen the posts, on GitHub or in the app; null before the
 * first visit. `lastReadAt` alone is not enough, because it changes only with the next listing.
 */
export function getSeenUntil(thread: Thread, lastShown?: Conversation | null): number | null {
  const shownPosts = lastShown
    ? [
        lastShown.description,
        ...lastShown.posts,
        ...lastShown.reviewThreads.flatMap(({ comments }) => comments),
      ]
    : [];
  const seenUntil = Math.max(
    thread.lastReadAt ?? 0,
    thread.initiallyReadUntil,
    ...shownPosts.map(post => post.publishedAt),
  );
  return seenUntil > 0 ? seenUntil : null;
}
