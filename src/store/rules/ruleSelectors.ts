import { countBy } from 'es-toolkit';
import type { KnownValues } from '../../rules/suggestCompletions';
import { createLatestSelector } from '../createLatestSelector';
import { selectNotifications } from '../threads/notificationSelectors';

/** The number of cached items that each enabled rule matches, by rule ID. Skipped items count. */
export const selectMatchCounts = createLatestSelector([selectNotifications], notifications =>
  countBy(
    notifications.flatMap(notification => notification.ruleOutcomes),
    outcome => outcome.rule.id,
  ),
);

export const selectKnownValues = createLatestSelector(
  [selectNotifications],
  (notifications): KnownValues => ({
    actor: sortByFrequency(notifications.map(item => item.actorLogin)),
    author: sortByFrequency(notifications.map(item => item.details?.creation.actor.login ?? null)),
    repo: sortByFrequency(notifications.map(item => item.repo)),
    reason: sortByFrequency(notifications.map(item => item.reason)),
  }),
);

/** The distinct strings in `values`, most frequent first. */
function sortByFrequency(values: (string | null)[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values) {
    if (value) {
      counts.set(value, (counts.get(value) ?? 0) + 1);
    }
  }
  return [...counts].sort(([, first], [, second]) => second - first).map(([value]) => value);
}
