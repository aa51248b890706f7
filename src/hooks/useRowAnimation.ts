import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a function that animates the rows that the list's next render moves or removes. */
export function useRowAnimation<Item>(listRef: RefObject<FlashListRef<Item> | null>): () => void {
  const isMotionReduced = useReducedMotion();
  return useCallback(() => {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(LayoutAnimation.create(200, 'easeInEaseOut', 'opacity'));
    }
  }, [isMotionReduced, listRef]);
}
