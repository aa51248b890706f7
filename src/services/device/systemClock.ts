import type { Clock } from '../../types/services/platform';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
