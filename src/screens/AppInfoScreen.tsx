import type { ReactElement } from 'react';

export function AppInfoScreen(): ReactElement | null {
  return null;
}
