import type { ReactElement } from 'react';

export function SsoBanner(): ReactElement | null {
  return null;
}
