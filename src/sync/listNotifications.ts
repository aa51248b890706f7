import { range, uniqBy } from 'es-toolkit';
import type { GitHubClient } from '../services/github/createGitHubClient';
import {
  fetchNotificationPage,
  type ListingQuery,
  type NotificationPage,
} from '../services/github/fetchNotificationPage';
import type { ListedThread } from '../types/thread';

export const MAX_PAGE_COUNT = 10;

export interface Listing {
  threads: ListedThread[];
  pageCount: number;
  isTruncated: boolean;
  hasPartialSsoResults: boolean;
  /** True when the listing has every thread that matches the query. */
  isComplete: boolean;
}

/** Fetches the pages after `firstPage`. Past the page limit, unread threads take priority. */
export async function completeListing(
  client: GitHubClient,
  query: ListingQuery,
  firstPage: NotificationPage,
): Promise<Listing> {
  const unreadQuery = { includesRead: false, since: query.since };
  const unreadPages =
    firstPage.lastPageNumber > MAX_PAGE_COUNT
      ? await fetchPages(client, unreadQuery, [], MAX_PAGE_COUNT)
      : [];
  const queryPages = await fetchPages(
    client,
    query,
    [firstPage],
    MAX_PAGE_COUNT - unreadPages.length,
  );

  const pages = [...queryPages, ...unreadPages];
  // Activity during the listing shifts the pages, so a thread can be on two. The newer copy wins.
  const threads = pages
    .flatMap(page => page.threads)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const isTruncated = pages.some(page => page.lastPageNumber > MAX_PAGE_COUNT);
  const hasPartialSsoResults = pages.some(page => page.hasPartialSsoResults);
  return {
    threads: uniqBy(threads, thread => thread.id),
    pageCount: pages.length,
    isTruncated,
    hasPartialSsoResults,
    isComplete:
      !isTruncated && !hasPartialSsoResults && !pages.some(page => page.hasMalformedThreads),
  };
}

/** Extends `fetchedPages` by fetching, in parallel, every later page that is known to exist. */
async function fetchPages(
  client: GitHubClient,
  query: ListingQuery,
  fetchedPages: NotificationPage[],
  maxPageCount: number,
): Promise<NotificationPage[]> {
  const lastPageNumber = Math.min(fetchedPages.at(-1)?.lastPageNumber ?? 1, maxPageCount);
  if (lastPageNumber <= fetchedPages.length) {
    return fetchedPages;
  }
  const laterPages = await Promise.all(
    range(fetchedPages.length + 1, lastPageNumber + 1).map(pageNumber =>
      fetchNotificationPage(client, query, pageNumber),
    ),
  );
  return fetchPages(client, query, [...fetchedPages, ...laterPages], maxPageCount);
}
