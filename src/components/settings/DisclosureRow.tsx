import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon, type IconAppearance } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface DisclosureRowProps extends IconAppearance {
  title: string;
  value?: string;
  onPress(): void;
}

/** A row with an icon tile and a chevron, which opens a screen or a sheet. */
export function DisclosureRow({ icon, color, ...rowProps }: DisclosureRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} color={color} />}
      trailing={<Icon icon={ChevronRight} />}
    />
  );
}
