import { attempt } from 'es-toolkit';

const GITHUB_IMAGE_ORIGINS = [
  'https://github.com',
  'https://github.githubassets.com',
  'https://avatars.githubusercontent.com',
  'https://camo.githubusercontent.com',
  'https://gist.githubusercontent.com',
  'https://media.githubusercontent.com',
  'https://objects.githubusercontent.com',
  'https://private-user-images.githubusercontent.com',
  'https://raw.githubusercontent.com',
  'https://user-images.githubusercontent.com',
];

/**
 * Makes `href` absolute and canonical, or returns it unchanged when it is malformed. `../` starts
 * from the conversation's page, as on GitHub, and a bare path names a file on the default branch.
 */
export function resolveUrl(href: string, repositoryUrl: string): string {
  const baseUrl = repositoryUrl + (href.startsWith('../') ? '/issues/' : '/blob/HEAD/');
  // Expo's runtime replaces React Native's partial URL class with a WHATWG implementation.
  const [, url] = attempt(() => new URL(href, baseUrl).href);
  return url ?? href;
}

/**
 * Compares the start of `url` up to the slash that ends its authority, so no URL parser can read
 * another host from it, as from `github.com@host`, `github.com.host` or `github.com\@host`.
 */
export function isHostedByGitHub(url: string, webUrl: string): boolean {
  return (
    url.startsWith('https://') &&
    [webUrl, ...GITHUB_IMAGE_ORIGINS].some(origin => url.startsWith(`${origin}/`))
  );
}

/** Null unless `url` is a well-formed `https` or `http` URL. */
export function getWebHost(url: string): string | null {
  const [, parsedUrl] = attempt(() => new URL(url));
  return parsedUrl && ['https:', 'http:'].includes(parsedUrl.protocol) ? parsedUrl.hostname : null;
}
