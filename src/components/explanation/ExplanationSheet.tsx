import type { ReactElement } from 'react';

export function ExplanationSheet(_props: {
  threadId: string;
  onClose(): void;
}): ReactElement | null {
  return null;
}
