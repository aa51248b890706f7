import { deburr, partition } from 'es-toolkit';
import type { Notification } from '../../types/notification';
import { isClosedOrMerged } from '../subjectPredicates';

export const QUICK_FILTERS = [
  'unread',
  'finished',
  'directReview',
  'teamReview',
  'mentions',
] as const;
export type QuickFilter = (typeof QUICK_FILTERS)[number];

export interface SearchCriteria {
  query: string;
  quickFilters: QuickFilter[];
  repo: string | null;
}

const PREDICATES: Record<QuickFilter, (notification: Notification) => boolean> = {
  unread: ({ read }) => !read,
  finished: ({ details }) => isClosedOrMerged(details?.state),
  directReview: ({ details }) => details?.reviewRequest === 'direct',
  teamReview: ({ details }) => details?.reviewRequest === 'team',
  mentions: ({ reason, pendingHumanRequests }) =>
    reason === 'mention' ||
    reason === 'team_mention' ||
    pendingHumanRequests.some(({ kind }) => kind === 'mention'),
};

/** An item needs only one of these to match. Every other criterion narrows the result. */
const INVOLVEMENT_FILTERS: QuickFilter[] = ['directReview', 'teamReview', 'mentions'];

const searchTexts = new WeakMap<Notification, string>();

export function searchNotifications(
  notifications: Notification[],
  { query, quickFilters, repo }: SearchCriteria,
): Notification[] {
  const terms = normalizeText(query).match(/[^\s@]+/g) ?? [];
  const [alternativeFilters, requiredFilters] = partition(quickFilters, filter =>
    INVOLVEMENT_FILTERS.includes(filter),
  );
  return notifications.filter(notification => {
    const matchesFilter = (filter: QuickFilter): boolean => PREDICATES[filter](notification);
    return (
      (repo === null || notification.repo === repo) &&
      requiredFilters.every(matchesFilter) &&
      (alternativeFilters.length === 0 || alternativeFilters.some(matchesFilter)) &&
      terms.every(term => getSearchText(notification).includes(term))
    );
  });
}

function getSearchText(notification: Notification): string {
  let searchText = searchTexts.get(notification);
  if (searchText === undefined) {
    const { title, repo, subjectNumber, actorLogin } = notification;
    searchText = normalizeText(`${title} ${repo}#${subjectNumber ?? ''} ${actorLogin ?? ''}`);
    searchTexts.set(notification, searchText);
  }
  return searchText;
}

/** Removes letter case, accents and quotes, and reverts the em dash that iOS types for `--`. */
function normalizeText(text: string): string {
  return text
    .replace(/['"`‘’“”„«»]/g, '')
    .replace(/[^ -~]+/g, characters => deburr(characters).replaceAll('—', '--'))
    .toLowerCase();
}
