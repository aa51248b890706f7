import { createContext, useContext } from 'react';

export const BehindLockContext = createContext(false);

/** True while the lock screen covers the calling component. False on the lock screen itself. */
export function useIsBehindLock(): boolean {
  return useContext(BehindLockContext);
}
