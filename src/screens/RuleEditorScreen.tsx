import type { ReactElement } from 'react';

export function RuleEditorScreen(): ReactElement | null {
  return null;
}
