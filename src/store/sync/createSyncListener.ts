import type { SyncListener } from '../../sync/SyncContext';
import { announceNewItems } from '../alerts/announceNewItems';
import { sessionExpired } from '../session/sessionSlice';
import { threadsChanged, threadsDeleted } from '../threads/threadsSlice';
import type { AppDispatch } from '../types';
import { showRevertToast } from './showRevertToast';
import { pendingCountChanged, syncProgressChanged, syncStateChanged } from './syncSlice';

export function createSyncListener(dispatch: AppDispatch): SyncListener {
  return {
    onThreadsSaved: threads => dispatch(threadsChanged(threads)),
    onThreadsDeleted: threadIds => dispatch(threadsDeleted(threadIds)),
    onThreadsImported: () => dispatch(announceNewItems()),
    onSyncStateSaved: syncState => dispatch(syncStateChanged(syncState)),
    onProgressChanged: progress => dispatch(syncProgressChanged(progress)),
    onPendingCountChanged: pendingCount => dispatch(pendingCountChanged(pendingCount)),
    onMutationsReverted: reverts => dispatch(showRevertToast(reverts)),
    onSessionExpired: () => dispatch(sessionExpired()),
    onStorageFailed: () => dispatch(syncStateChanged({ lastError: 'storage' })),
  };
}
