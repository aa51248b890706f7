import type { ReactElement } from 'react';

export function ConversationScreen(): ReactElement | null {
  return null;
}
