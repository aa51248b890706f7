import type { ReactElement } from 'react';

export function RulesScreen(): ReactElement | null {
  return null;
}
