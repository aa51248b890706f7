import type { ReactElement } from 'react';

export function ActorListScreen(): ReactElement | null {
  return null;
}
