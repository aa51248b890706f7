import type { CompiledRule } from '../../rules/compileRules';
import type { Notification } from '../../types/notification';
import type { RuleAction, SkipReason } from '../../types/rule';
import { isClosedOrMerged } from '../subjectPredicates';

const HIDING_ACTIONS: RuleAction[] = ['archive', 'collapse', 'mute'];
const PROTECTED_REQUESTS_WHILE_OPEN = ['mention', 'assignment', 'directReview'] as const;
const PROTECTED_REQUESTS_WHEN_CLOSED = ['mention'] as const;

/** Why a matching archive, collapse or mute rule must not hide `item`. Null when the rule applies. */
export function findSkipReason(
  item: Notification,
  { rule, namesSecurity }: CompiledRule,
  isAlert: boolean,
): SkipReason | null {
  if (!HIDING_ACTIONS.includes(rule.action)) {
    return null;
  }
  if (isAlert) {
    return 'alert';
  }
  const { details, pendingHumanRequests } = item;
  const isClosed = isClosedOrMerged(details?.state);
  if (pendingHumanRequests.length > 0) {
    const kinds = isClosed ? PROTECTED_REQUESTS_WHEN_CLOSED : PROTECTED_REQUESTS_WHILE_OPEN;
    const protectedKind = kinds.find(kind =>
      pendingHumanRequests.some(request => request.kind === kind),
    );
    // A preset tests part of a login, which a human's login can contain too.
    if (protectedKind || rule.isPreset) {
      return protectedKind ?? 'humanRequest';
    }
  }
  if (item.security && !isClosed && !namesSecurity) {
    return 'security';
  }
  if (item.enrichmentStatus !== 'complete' || details?.completeUntil === null) {
    return 'unknownActivity';
  }
  const isRestoredByUser =
    item.manualArchived === false || item.manualMuted === false || item.wasSnoozed;
  return isRestoredByUser ? 'manualOverride' : null;
}
