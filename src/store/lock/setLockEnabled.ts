import { i18n } from '../../i18n';
import { saveSettings } from '../settings/settingsThunks';
import { showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { runAuthentication } from './lockTransitions';

/** Authenticates, then changes the setting together with the protection of the token. */
export function setLockEnabled(lockEnabled: boolean): AppThunk {
  return (dispatch, _getState, { services: { biometrics, tokenStore } }) =>
    dispatch(
      runAuthentication(async () => {
        const isAuthenticated = await biometrics.authenticateUser(
          i18n.t(lockEnabled ? 'lock:prompts.enable' : 'lock:prompts.disable'),
        );
        if (isAuthenticated) {
          await tokenStore
            .changeProtection(lockEnabled, () => dispatch(saveSettings({ lockEnabled })))
            .catch(() => dispatch(showToast('error', i18n.t('lock:settings.changeFailed'))));
        }
        return isAuthenticated;
      }),
    );
}
