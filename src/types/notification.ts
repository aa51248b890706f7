import type { ActorKind, Lane } from './actor';
import type { RuleOutcome } from './rule';
import type { Bump, Severity } from './signals';
import type { Activity, PendingRequest, Thread } from './thread';

export type ActorSource = 'humanRequest' | 'latestPost' | 'author' | 'none';

export type ActorKindSource = 'aiList' | 'botAccount' | 'botList' | 'userAccount' | 'subjectType';

export interface ActorResolution {
  /** The activity that made its author the actor; null when the actor is unknown. */
  activity: Activity | null;
  actorLogin: string | null;
  actorKind: ActorKind;
  actorSource: ActorSource;
  actorKindSource: ActorKindSource;
  /** Newest first. */
  pendingHumanRequests: PendingRequest[];
}

/** A thread with its derived actor, lane and state. */
export interface Notification extends Thread, ActorResolution {
  /** Null when the subject's author is unknown. */
  authorKind: ActorKind | null;
  /** The lane of the actor's kind, before any rule moves the item. */
  defaultLane: Lane;
  lane: Lane;
  read: boolean;
  muted: boolean;
  archived: boolean;
  collapsed: boolean;
  alert: boolean;
  /** The rule that the row's chip names. */
  ruleId: string | null;
  /** Every enabled rule that matches, in evaluation order. */
  ruleOutcomes: RuleOutcome[];
  security: boolean;
  bump: Bump | null;
  severity: Severity | null;
}
