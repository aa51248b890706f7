import LinkHeader from 'http-link-header';
import type { HttpResponse } from './sendRequest';

/** Only page numbers are taken from `Link`. Its URLs are never requested. */
export function getLinkedPageNumbers(response: HttpResponse): number[] {
  const { refs } = LinkHeader.parse(response.getHeader('link') ?? '');
  return refs.map(({ uri }) => Number(/[?&]page=(\d+)/.exec(uri)?.[1] ?? 0));
}
