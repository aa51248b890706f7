import type { SyncListener } from '../../sync/SyncContext';
import { sessionExpired } from '../session/sessionSlice';
import { threadsChanged, threadsDeleted } from '../threads/threadsSlice';
import type { AppDispatch } from '../types';
import { syncProgressChanged, syncStateChanged } from './syncSlice';

export function createSyncListener(dispatch: AppDispatch): SyncListener {
  return {
    onThreadsSaved: threads => dispatch(threadsChanged(threads)),
    onThreadsDeleted: threadIds => dispatch(threadsDeleted(threadIds)),
    onSyncStateSaved: syncState => dispatch(syncStateChanged(syncState)),
    onProgressChanged: progress => dispatch(syncProgressChanged(progress)),
    onSessionExpired: () => dispatch(sessionExpired()),
    onStorageFailed: () => dispatch(syncStateChanged({ lastError: 'storage' })),
  };
}
