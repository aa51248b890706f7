import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from './types';

/** Keeps only the latest result. The default memoizer retains one for every distinct argument. */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
