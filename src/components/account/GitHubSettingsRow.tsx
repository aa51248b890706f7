import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useOpenGitHubSettings } from '../../hooks/useOpenGitHubSettings';
import type { SettingsPage } from '../../services/github/auth/getSettingsUrls';
import { Icon, type IconAppearance } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface GitHubSettingsRowProps extends IconAppearance {
  page: SettingsPage;
  title: string;
  detail: string;
}

/** A row that opens a page of the user's GitHub settings in the browser. */
export function GitHubSettingsRow({
  page,
  icon,
  color,
  ...text
}: GitHubSettingsRowProps): ReactElement {
  const openGitHubSettings = useOpenGitHubSettings();
  return (
    <ListRow
      {...text}
      role="link"
      leading={<IconTile icon={icon} color={color} />}
      trailing={<Icon icon={ExternalLink} color="labelSecondary" />}
      onPress={() => openGitHubSettings(page)}
    />
  );
}
