import type { ReactElement } from 'react';

export function LockSettingsGroup(): ReactElement | null {
  return null;
}
