import type { TFunction } from 'i18next';
import type { Notification } from '../../types/notification';
import type { RuleOutcome } from '../../types/rule';

// These functions put the classifier's result into words, and decide nothing themselves.

type Translate = TFunction<['explanation', 'common']>;

export function explainActor(
  { actorSource, enrichmentStatus, pendingHumanRequests }: Notification,
  t: Translate,
): string {
  const [request] = pendingHumanRequests;
  if (request) {
    return `${t(`actor.requests.${request.kind}`)} ${t('actor.requestPriority')}`;
  }
  return t(
    `actor.${actorSource === 'latestPost' || actorSource === 'author' ? actorSource : enrichmentStatus}`,
  );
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
