import type { ReactElement } from 'react';

export function DiffHunk(_props: { hunk: string }): ReactElement | null {
  return null;
}
