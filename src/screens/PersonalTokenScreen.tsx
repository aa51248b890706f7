import type { ReactElement } from 'react';

export function PersonalTokenScreen(): ReactElement | null {
  return null;
}
