import { useContext } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { resolveUrl } from '../../markdown/urls';
import { RepositoryUrlContext } from './RepositoryUrlContext';

/** Opens a link target of the current body, which may be relative. */
export function useOpenHref(): (href: string) => void {
  const repositoryUrl = useContext(RepositoryUrlContext);
  const openLink = useOpenLink();
  return href => openLink(resolveUrl(href, repositoryUrl));
}
