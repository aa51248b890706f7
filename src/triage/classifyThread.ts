import type { CompiledRule } from '../rules/compileRules';
import type { ActorLists } from '../types/actor';
import type { Notification } from '../types/notification';
import type { Rule, RuleAction, RuleOutcome } from '../types/rule';
import type { Thread } from '../types/thread';
import { classifyActor } from './actors/classifyActor';
import { evaluateRules } from './ruleEffects/evaluateRules';
import { LANE_BY_ACTOR_KIND } from './actors/laneByActorKind';
import { resolveActor } from './actors/resolveActor';
import { isArchivedByUser, isRead } from './threads/threadState';

export function classifyThread(
  thread: Thread,
  actorLists: ActorLists,
  rules: CompiledRule[],
): Notification {
  const notification = createNotification(thread, actorLists);
  applyOutcomes(notification, evaluateRules(notification, rules));
  return notification;
}

/** The classification of `thread` before any rule applies. */
function createNotification(thread: Thread, actorLists: ActorLists): Notification {
  const { details, signals } = thread;
  const resolution = resolveActor(thread, actorLists);
  const defaultLane = LANE_BY_ACTOR_KIND[resolution.actorKind];
  const authorKind = details && classifyActor(details.creation.actor, actorLists).kind;
  return {
    authorKind,
    defaultLane,
    lane: defaultLane,
    read: isRead(thread),
    muted: thread.manualMuted === true,
    archived: isArchivedByUser(thread),
    collapsed: false,
    alert: false,
    ruleId: null,
    ruleOutcomes: [],
    security: signals.securityAuthorKinds.includes(authorKind ?? 'human'),
    bump: signals.bump,
    severity: signals.titleSeverity ?? (authorKind === 'bot' ? signals.bodySeverity : null),
    // Last, because adding fields after a leading spread is several times slower.
    ...thread,
    ...resolution,
  };
}

/** Mutates `notification`, because a second copy of every cached thread would delay the launch. */
function applyOutcomes(notification: Notification, outcomes: RuleOutcome[]): void {
  const appliedRules: Partial<Record<RuleAction, Rule>> = {};
  for (const { rule, skipReason } of outcomes) {
    if (skipReason === null) {
      appliedRules[rule.action] = rule;
    }
  }
  const { alert, archive, mute, collapse, setLane } = appliedRules;
  notification.alert = alert !== undefined;
  notification.archived ||= archive !== undefined;
  notification.muted ||= mute !== undefined;
  notification.collapsed = collapse !== undefined;
  notification.lane = setLane?.targetLane ?? notification.defaultLane;
  notification.ruleId = (alert ?? archive ?? mute ?? collapse ?? setLane)?.id ?? null;
  notification.ruleOutcomes = outcomes;
}
