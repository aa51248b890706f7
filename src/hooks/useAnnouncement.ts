import { useEffect } from 'react';
import { useIsBehindLock } from './useIsBehindLock';
import { useServices } from './useServices';

/** A message that changes on every keystroke must not interrupt the screen reader's key echo. */
const DEBOUNCE_DELAY_MS = 500;

/**
 * Makes the screen reader speak each new `message`. `aria-live` has no effect on iOS, nor on a Text
 * on Android.
 */
export function useAnnouncement(message: string | undefined): void {
  const { clock, systemUi } = useServices();
  const isBehindLock = useIsBehindLock();
  useEffect(() => {
    if (message === undefined || isBehindLock) {
      return undefined;
    }
    return clock.startTimer(() => systemUi.announceMessage(message), DEBOUNCE_DELAY_MS);
  }, [clock, isBehindLock, message, systemUi]);
}
