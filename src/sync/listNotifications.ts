import { range } from 'es-toolkit';
import pLimit from 'p-limit';
import type { GitHubClient } from '../services/github/createGitHubClient';
import {
  fetchNotificationPage,
  type ListingQuery,
  type NotificationPage,
} from '../services/github/fetchNotificationPage';
import { waitForAll } from './waitForAll';

const MAX_PAGE_COUNT = 10;

/** Leaves two of the client's eight requests free, so that the first page is enriched at once. */
const MAX_CONCURRENT_PAGES = 6;

export interface Listing {
  firstPage: NotificationPage;
  threadIds: Set<string>;
  pageCount: number;
  isTruncated: boolean;
  hasPartialSsoResults: boolean;
  /** True when the listing has every thread that matches the query. */
  isComplete: boolean;
}

/** Passes each page to `onPage` as it arrives. Past the page limit, unread threads take priority. */
export async function listNotifications(
  client: GitHubClient,
  query: ListingQuery,
  onPage?: (page: NotificationPage) => void,
): Promise<Listing> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PAGES);

  async function fetchPage(pageQuery: ListingQuery, pageNumber: number): Promise<NotificationPage> {
    const page = await limitConcurrency(() => fetchNotificationPage(client, pageQuery, pageNumber));
    onPage?.(page);
    return page;
  }

  /** Extends `pages` by fetching, in parallel, every later page that is known to exist. */
  async function extendPages(
    pageQuery: ListingQuery,
    pages: NotificationPage[],
    maxPageCount: number,
  ): Promise<NotificationPage[]> {
    const lastPageNumber = Math.min(pages.at(-1)?.lastPageNumber ?? 1, maxPageCount);
    if (lastPageNumber <= pages.length) {
      return pages;
    }
    const laterPages = await waitForAll(
      range(pages.length + 1, lastPageNumber + 1).map(pageNumber =>
        fetchPage(pageQuery, pageNumber),
      ),
    );
    return extendPages(pageQuery, [...pages, ...laterPages], maxPageCount);
  }

  const firstPage = await fetchPage(query, 1);
  const unreadQuery = { includesRead: false, since: query.since };
  const unreadPages =
    firstPage.lastPageNumber > MAX_PAGE_COUNT
      ? await extendPages(unreadQuery, [], MAX_PAGE_COUNT)
      : [];
  const queryPages = await extendPages(query, [firstPage], MAX_PAGE_COUNT - unreadPages.length);
  return summarizePages(firstPage, [...queryPages, ...unreadPages]);
}

function summarizePages(firstPage: NotificationPage, pages: NotificationPage[]): Listing {
  const isTruncated = pages.some(page => page.lastPageNumber > MAX_PAGE_COUNT);
  const hasPartialSsoResults = pages.some(page => page.hasPartialSsoResults);
  return {
    firstPage,
    threadIds: new Set(pages.flatMap(page => page.threads.map(thread => thread.id))),
    pageCount: pages.length,
    isTruncated,
    hasPartialSsoResults,
    isComplete:
      !isTruncated && !hasPartialSsoResults && !pages.some(page => page.hasMalformedThreads),
  };
}
