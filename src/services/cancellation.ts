import type { Clock } from '../types/services/platform';

export class CanceledError extends Error {
  constructor() {
    super('The operation was canceled by its AbortSignal.');
    this.name = 'CanceledError';
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCanceled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new CanceledError();
  }
}

/** Resolves after `delayMs` on `clock`, or rejects with CanceledError when `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfCanceled(signal);
    const handleAbort = (): void => {
      cancelTimer();
      reject(new CanceledError());
    };
    const cancelTimer = clock.startTimer(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    signal.addEventListener('abort', handleAbort);
  });
}
