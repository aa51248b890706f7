import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useServices } from './useServices';

export const ROW_ANIMATION_DURATION_MS = 200;

interface RowAnimation {
  isRunning: boolean;
  /** Must be called just before the update that removes a row. */
  startAnimation(): void;
}

/** The period in which the list's rows slide into the gap that a removed row leaves. */
export function useRowAnimation<Item>(listRef: RefObject<FlashListRef<Item> | null>): RowAnimation {
  const { clock } = useServices();
  const [isRunning, setIsRunning] = useState(false);

  useEffect(
    () =>
      isRunning
        ? clock.startTimer(() => setIsRunning(false), ROW_ANIMATION_DURATION_MS)
        : undefined,
    [clock, isRunning],
  );

  const startAnimation = useCallback(() => {
    listRef.current?.prepareForLayoutAnimationRender();
    setIsRunning(true);
  }, [listRef]);

  return { isRunning, startAnimation };
}
