import type { ReactElement } from 'react';

export function DisconnectGroup(): ReactElement | null {
  return null;
}
