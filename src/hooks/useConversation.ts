import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  cacheConversation,
  readCachedConversation,
  requestConversation,
} from '../store/conversation/conversationThunks';
import { markThreadOpened } from '../store/threads/toggleThreads';
import { getSeenUntil } from '../triage/conversation/getSeenUntil';
import type { Conversation, ConversationFailure } from '../types/conversation';
import type { Thread } from '../types/thread';
import { useAppDispatch } from './storeHooks';
import { useIsOnline } from './useIsOnline';
import { useIsScreenVisible } from './useIsScreenVisible';

interface ConversationState {
  conversation: Conversation | null;
  /** Why the latest load failed. */
  failure: ConversationFailure | null;
  /** Constant during a visit, so new posts keep their mark after the thread becomes read. */
  seenUntil: number | null;
  /** True during a load that `refresh` started. */
  isRefreshing: boolean;
  refresh(): void;
}

/**
 * One visit to a thread's conversation. It marks the thread read, shows the cache, and loads again
 * after new activity, after a reconnection and when the screen becomes visible.
 */
export function useConversation(thread: Thread): ConversationState {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const [openedThread] = useState(thread);
  // Undefined until the cache has been read.
  const [cached, setCached] = useState<Conversation | null>();
  const [fetched, setFetched] = useState<Record<'first' | 'latest', Conversation>>();
  const [requestFailure, setRequestFailure] = useState<ConversationFailure | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);
  const [settledRefreshCount, setSettledRefreshCount] = useState(0);
  const { id: threadId, updatedAt } = thread;

  useEffect(() => {
    void dispatch(readCachedConversation(threadId)).then(setCached);
    void dispatch(markThreadOpened(threadId));
  }, [dispatch, threadId]);

  useEffect(() => {
    if (!isOnline || !isVisible) {
      return;
    }
    let isCurrent = true;
    setRequestFailure(null);
    void dispatch(requestConversation(openedThread)).then(({ conversation, failure }) => {
      // The cache also records which posts the user has seen, so a stale result is not stored.
      if (!isCurrent) {
        return;
      }
      setRequestFailure(failure);
      setSettledRefreshCount(refreshCount);
      if (conversation) {
        setFetched(previous => ({ first: previous?.first ?? conversation, latest: conversation }));
        void dispatch(cacheConversation(openedThread.id, conversation));
      }
      if (conversation && updatedAt > openedThread.updatedAt) {
        void dispatch(markThreadOpened(openedThread.id));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, isVisible, openedThread, refreshCount, updatedAt]);

  // On a first visit, only the posts that arrive during it are new.
  const seenUntil = useMemo(
    () => getSeenUntil(openedThread, cached) ?? getSeenUntil(openedThread, fetched?.first),
    [cached, fetched, openedThread],
  );
  const failure = isOnline ? requestFailure : 'offline';
  return {
    conversation: fetched?.latest ?? cached ?? null,
    failure: cached === undefined ? null : failure,
    seenUntil,
    isRefreshing: isOnline && refreshCount > settledRefreshCount,
    refresh: useCallback(() => setRefreshCount(count => count + 1), []),
  };
}
