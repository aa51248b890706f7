import type { ActorKind, ActorLists, Lane } from '../types/actor';
import type { Notification } from '../types/notification';
import type { Thread } from '../types/thread';
import { resolveActor } from './resolveActor';
import { isArchivedByUser, isRead } from './threadState';

const LANE_BY_ACTOR_KIND: Record<ActorKind, Lane> = { human: 'humans', ai: 'ai', bot: 'bots' };

export function classifyThread(thread: Thread, actorLists: ActorLists): Notification {
  const resolution = resolveActor(thread, actorLists);
  return {
    ...thread,
    ...resolution,
    lane: LANE_BY_ACTOR_KIND[resolution.actorKind],
    read: isRead(thread),
    muted: thread.manualMuted === true,
    archived: isArchivedByUser(thread),
    collapsed: false,
    alert: false,
    ruleId: null,
    ruleOutcomes: [],
    security: false,
    defaultLane: LANE_BY_ACTOR_KIND[resolution.actorKind],
  };
}
