import { getBrowserUrl } from '../services/github/getBrowserUrl';
import type { Thread } from '../types/thread';
import { useOpenLink } from './useOpenLink';
import { useServices } from './useServices';

/** Returns a callback that opens the page of the thread's subject on GitHub. */
export function useOpenInBrowser(thread: Thread): () => void {
  const { githubConfig } = useServices();
  const openLink = useOpenLink();
  return () => openLink(getBrowserUrl(thread, githubConfig.webUrl));
}
