import { i18n } from '../../i18n';
import type { Revert } from '../../types/toggle';
import { showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';

export function showRevertToast([firstRevert, ...otherReverts]: Revert[]): AppThunk<void> {
  return dispatch => {
    if (firstRevert) {
      const failure = i18n.t(`toggles:failures.${firstRevert.kind}`, { title: firstRevert.title });
      dispatch(
        showToast(
          'error',
          i18n.t('toggles:failureSummary', { failure, count: otherReverts.length }),
        ),
      );
    }
  };
}
