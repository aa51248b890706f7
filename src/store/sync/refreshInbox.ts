import type { AppThunk } from '../types';
import { refreshingChanged } from './syncSlice';

export function refreshInbox(): AppThunk {
  return async (dispatch, getState, { session }) => {
    if (getState().sync.isRefreshing) {
      return;
    }
    dispatch(refreshingChanged(true));
    await session?.scheduler.requestSync('manual');
    dispatch(refreshingChanged(false));
  };
}
