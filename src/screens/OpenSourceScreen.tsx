import type { ReactElement } from 'react';

export function OpenSourceScreen(): ReactElement | null {
  return null;
}
