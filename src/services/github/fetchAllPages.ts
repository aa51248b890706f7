import { range, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import type { GitHubClient } from './createGitHubClient';
import { getLinkedPageNumbers } from './getLinkedPageNumbers';
import { parseBody } from './sendRequest';

export const PAGE_SIZE = 100;

/** Bounds each list to 3,000 entries. */
export const MAX_PAGE_COUNT = 30;

interface PagedList<Entry> {
  entries: Entry[];
  isTruncated: boolean;
}

/** Fetches page 1, then all pages that a `Link` header shows to exist, in parallel. */
export async function fetchAllPages<Entry extends { id: number }>(
  client: GitHubClient,
  url: string,
  entrySchema: v.GenericSchema<unknown, Entry>,
): Promise<PagedList<Entry>> {
  const entries: Entry[] = [];
  let fetchedPageCount = 0;
  let knownPageCount = 1;
  while (fetchedPageCount < Math.min(knownPageCount, MAX_PAGE_COUNT)) {
    const pageNumbers = range(fetchedPageCount + 1, Math.min(knownPageCount, MAX_PAGE_COUNT) + 1);
    const responses = await Promise.all(
      pageNumbers.map(page => client.sendRequest({ url, params: { per_page: PAGE_SIZE, page } })),
    );
    entries.push(...responses.flatMap(response => parseBody(v.array(entrySchema), response.data)));
    fetchedPageCount += pageNumbers.length;
    knownPageCount = Math.max(knownPageCount, ...responses.flatMap(getLinkedPageNumbers));
  }
  return {
    // An insertion between two requests repeats an entry on the next page.
    entries: uniqBy(entries, entry => entry.id),
    isTruncated: knownPageCount > MAX_PAGE_COUNT,
  };
}
