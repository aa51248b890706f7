import type { TFunction } from 'i18next';
import type { Notification } from '../../types/notification';
import type { RuleOutcome } from '../../types/rule';

// These functions only format the result of `classifyThread`.

type Translate = TFunction<['explanation', 'common']>;

export function explainActor(
  { actorSource, enrichmentStatus, pendingHumanRequests }: Notification,
  t: Translate,
): string {
  const [request] = pendingHumanRequests;
  if (request) {
    return `${t(`actor.requests.${request.kind}`)} ${t('actor.requestPriority')}`;
  }
  const isActorKnown = actorSource === 'latestPost' || actorSource === 'author';
  return t(`actor.${isActorKnown ? actorSource : enrichmentStatus}`);
}

export function explainLane(
  { actorKindSource, actorLogin, defaultLane, lane }: Notification,
  t: Translate,
): string {
  const defaultLaneText =
    actorKindSource === 'subjectType'
      ? t(`lane.subjectType.${defaultLane}`)
      : t(`lane.${actorKindSource}`, { login: actorLogin });
  return lane === defaultLane
    ? defaultLaneText
    : `${defaultLaneText} ${t('lane.moved', { defaultLane: t(`common:lanes.${defaultLane}`) })}`;
}

export function explainRuleOutcome({ rule, skipReason }: RuleOutcome, t: Translate): string {
  return skipReason
    ? t(`rules.skipped.${skipReason}`)
    : t(`rules.applied.${rule.action}`, {
        lane: rule.targetLane && t(`common:lanes.${rule.targetLane}`),
      });
}
