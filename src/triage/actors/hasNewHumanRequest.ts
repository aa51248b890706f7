import type { ActorLists } from '../../types/actor';
import type { RequestKind, Thread } from '../../types/thread';
import { resolveActor } from './resolveActor';
import { getLastRequestTime, hasNewActivity } from '../threads/threadState';

// GitHub notifies of these even on a muted thread.
const DIRECT_REQUEST_KINDS: RequestKind[] = ['mention', 'assignment', 'directReview'];
const DIRECT_REQUEST_REASONS = ['mention', 'assign', 'review_requested'];

/** True when `current` has a human request that `previous` did not have. */
export function hasNewHumanRequest(
  previous: Thread,
  current: Thread,
  actorLists: ActorLists,
): boolean {
  if (current.enrichmentStatus === 'inaccessible') {
    return hasNewRequestReason(previous, current);
  }
  const knownUntil = getLastRequestTime(previous);
  const isMutedAndRead = current.manualMuted === true && !current.unreadRemote;
  return resolveActor(current, actorLists).pendingHumanRequests.some(
    request =>
      request.createdAt > knownUntil &&
      (!isMutedAndRead || DIRECT_REQUEST_KINDS.includes(request.kind)),
  );
}

/** The only evidence of a request in a subject that the token cannot read. */
function hasNewRequestReason(previous: Thread, current: Thread): boolean {
  return (
    hasNewActivity(previous, current) &&
    current.reason !== previous.reason &&
    DIRECT_REQUEST_REASONS.includes(current.reason)
  );
}
