import type { ReactElement } from 'react';

export function MarkdownBody(_props: { source: string; repo: string }): ReactElement | null {
  return null;
}
