import { i18n } from '../../i18n';
import type { SyncListener } from '../../sync/SyncContext';
import { announceNewItems } from '../alerts/announceNewItems';
import { sessionExpired } from '../session/sessionSlice';
import { threadsChanged, threadsDeleted } from '../threads/threadsSlice';
import { showToast } from '../toast/toastThunks';
import type { AppDispatch } from '../types';
import { pendingCountChanged, syncProgressChanged, syncStateChanged } from './syncSlice';

export function createSyncListener(dispatch: AppDispatch): SyncListener {
  return {
    onThreadsSaved: threads => dispatch(threadsChanged(threads)),
    onThreadsDeleted: threadIds => dispatch(threadsDeleted(threadIds)),
    onThreadsImported: () => dispatch(announceNewItems()),
    onSyncStateSaved: syncState => dispatch(syncStateChanged(syncState)),
    onProgressChanged: progress => dispatch(syncProgressChanged(progress)),
    onPendingCountChanged: pendingCount => dispatch(pendingCountChanged(pendingCount)),
    onMutationReverted: (kind, { title }) =>
      dispatch(showToast('error', i18n.t(`toggles:failures.${kind}`, { title }))),
    onSessionExpired: () => dispatch(sessionExpired()),
    onStorageFailed: () => dispatch(syncStateChanged({ lastError: 'storage' })),
  };
}
