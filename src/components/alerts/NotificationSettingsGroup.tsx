import type { ReactElement } from 'react';

export function NotificationSettingsGroup(): ReactElement | null {
  return null;
}
