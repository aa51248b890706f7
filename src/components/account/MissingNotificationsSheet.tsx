import type { ReactElement } from 'react';

export function MissingNotificationsSheet(_props: { onClose(): void }): ReactElement | null {
  return null;
}
