import { i18n } from '../../i18n';
import type { AppThunk } from '../types';
import { toastDismissed, toastShown, type Toast } from './toastSlice';

/** Replaces the current toast. With `undo`, the toast has an Undo button that dispatches it. */
export function showToast(
  kind: Toast['kind'],
  message: string,
  undo?: AppThunk<unknown>,
): AppThunk<void> {
  return (dispatch, _getState, runtime) => {
    runtime.undo = undo;
    dispatch(toastShown({ kind, message, canUndo: undo !== undefined }));
  };
}

export function showSaveFailure(): AppThunk<void> {
  return showToast('error', i18n.t('errors.saveFailed'));
}

export function undoToastAction(): AppThunk<void> {
  return (dispatch, getState, { undo }) => {
    const canUndo = getState().toast.current?.canUndo;
    dispatch(toastDismissed());
    if (canUndo && undo) {
      dispatch(undo);
    }
  };
}
