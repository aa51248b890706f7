import type { Request, Response } from 'express';
import type { FakeGitHub } from '../FakeGitHub';

/** Returns the requested page of `items`, and sets the response's `Link` header. */
export function selectPage<Item>(
  github: FakeGitHub,
  request: Request,
  response: Response,
  items: Item[],
  pageSizes: { default: number; max: number },
): Item[] {
  const pageSize = Math.min(Number(request.query.per_page ?? pageSizes.default), pageSizes.max);
  const pageNumber = Number(request.query.page ?? 1);
  const lastPageNumber = Math.ceil(items.length / pageSize);
  const getPageUrl = (linkedPageNumber: number): string => {
    const url = new URL(request.originalUrl, github.webUrl);
    url.searchParams.set('page', String(linkedPageNumber));
    return url.href;
  };
  if (pageNumber > 1) {
    response.links({ prev: getPageUrl(pageNumber - 1), first: getPageUrl(1) });
  }
  if (pageNumber < lastPageNumber) {
    response.links({ next: getPageUrl(pageNumber + 1), last: getPageUrl(lastPageNumber) });
  }
  if (github.linkHeaderOverride !== null) {
    response.set('Link', github.linkHeaderOverride);
  }
  return items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
}
