import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The clock's time, updated every `intervalMs` and when the app's status changes. */
export function useCurrentTime(intervalMs: number = 30_000): number {
  const { appState, clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(
    () => clock.startTimer(() => setTime(clock.getTime()), intervalMs),
    [clock, intervalMs, time],
  );
  useEffect(() => appState.subscribe(() => setTime(clock.getTime())), [appState, clock]);

  return time;
}
