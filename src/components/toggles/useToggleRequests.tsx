import { useCallback, useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { toggleThreads } from '../../store/threads/toggleThreads';
import type { Toggle } from '../../types/toggle';
import type { ToggleName } from './availableToggles';
import { SnoozeSheet } from './SnoozeSheet';

export type RequestToggle = (threadIds: string[], name: ToggleName) => void;

interface ToggleRequests {
  /** Applies a toggle. For `snooze` it first asks for the time. */
  requestToggle: RequestToggle;
  /** The caller renders it. */
  snoozeSheet: ReactElement | null;
}

/** `onToggle` runs just before a toggle is applied. */
export function useToggleRequests(onToggle: (name: ToggleName) => void): ToggleRequests {
  const dispatch = useAppDispatch();
  const [snoozeThreadIds, setSnoozeThreadIds] = useState<string[] | null>(null);

  const applyToggle = useCallback(
    (threadIds: string[], toggle: Toggle) => {
      onToggle(toggle.name);
      void dispatch(toggleThreads(threadIds, toggle));
    },
    [dispatch, onToggle],
  );

  const requestToggle = useCallback<RequestToggle>(
    (threadIds, name) =>
      name === 'snooze' ? setSnoozeThreadIds(threadIds) : applyToggle(threadIds, { name }),
    [applyToggle],
  );

  return {
    requestToggle,
    snoozeSheet: snoozeThreadIds && (
      <SnoozeSheet
        onChoose={until => applyToggle(snoozeThreadIds, { name: 'snooze', until })}
        onClose={() => setSnoozeThreadIds(null)}
      />
    ),
  };
}
