import type { ActorLists } from '../types/actor';
import type { PendingRequest, RequestKind, Thread } from '../types/thread';
import { resolveActor } from './resolveActor';

/** GitHub notifies of these even on a muted thread. */
const DIRECT_REQUEST_KINDS: RequestKind[] = ['mention', 'assignment', 'directReview'];

/** The newest human request that `current` has and `previous` did not have. */
export function findNewHumanRequest(
  previous: Thread,
  current: Thread,
  actorLists: ActorLists,
): PendingRequest | undefined {
  const knownUntil = previous.details?.pendingRequests[0]?.createdAt ?? 0;
  const isSilenced = current.manualMuted === true && !current.unreadRemote;
  return resolveActor(current, actorLists).pendingHumanRequests.find(
    request =>
      request.createdAt > knownUntil &&
      (!isSilenced || DIRECT_REQUEST_KINDS.includes(request.kind)),
  );
}
