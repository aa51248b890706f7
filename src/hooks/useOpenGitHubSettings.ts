import { getSettingsUrls, type SettingsPage } from '../services/github/auth/getSettingsUrls';
import { useOpenLink } from './useOpenLink';
import { useServices } from './useServices';

export function useOpenGitHubSettings(): (page: SettingsPage) => void {
  const { githubConfig } = useServices();
  const openLink = useOpenLink();
  return page => openLink(getSettingsUrls(githubConfig)[page]);
}
