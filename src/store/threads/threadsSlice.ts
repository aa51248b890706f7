import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import type { Thread } from '../../types/thread';

/**
 * Sorted by `updatedAt`, newest first, so that no selector sorts. The reducers freeze the array
 * shallowly, because Immer would otherwise traverse every thread to freeze it deeply.
 */
const initialState: Thread[] = [];

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    threadsLoaded: (_state, action: PayloadAction<Thread[]>) => sortThreads(action.payload),
    threadsChanged: (state, action: PayloadAction<Thread[]>) =>
      upsertThreads(original(state) ?? state, action.payload),
    threadsDeleted(state, action: PayloadAction<string[]>) {
      const deletedIds = new Set(action.payload);
      return (original(state) ?? state).filter(thread => !deletedIds.has(thread.id));
    },
  },
});

export const { threadsLoaded, threadsChanged, threadsDeleted } = threadsSlice.actions;

/** A thread whose value did not change keeps its identity, so its row does not render again. */
function upsertThreads(threads: Thread[], changedThreads: Thread[]): Thread[] {
  const unmatchedThreads = new Map(changedThreads.map(thread => [thread.id, thread]));
  let hasValueChanged = false;
  let hasOrderChanged = false;
  const updatedThreads = threads.map(thread => {
    const changedThread = unmatchedThreads.get(thread.id);
    if (!changedThread) {
      return thread;
    }
    unmatchedThreads.delete(thread.id);
    if (isEqual(changedThread, thread)) {
      return thread;
    }
    hasValueChanged = true;
    hasOrderChanged ||= changedThread.updatedAt !== thread.updatedAt;
    return changedThread;
  });
  if (hasOrderChanged || unmatchedThreads.size > 0) {
    return sortThreads([...updatedThreads, ...unmatchedThreads.values()]);
  }
  return hasValueChanged ? freeze(updatedThreads) : threads;
}

function sortThreads(threads: Thread[]): Thread[] {
  return freeze(
    [...threads].sort(
      (first, second) => second.updatedAt - first.updatedAt || (first.id < second.id ? 1 : -1),
    ),
  );
}
