/** Encodes each segment of `repo`, which is `owner/name`, for use in a URL path. */
export function encodeRepositoryPath(repo: string): string {
  return repo.split('/').map(encodeURIComponent).join('/');
}
