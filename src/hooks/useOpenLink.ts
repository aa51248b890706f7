import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../store/toast/toastThunks';
import { useAppDispatch } from './storeHooks';
import { useServices } from './useServices';

function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

/** Opens `https`, `http` and `mailto` URLs outside the app, and shows a toast for any other. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const dispatch = useAppDispatch();
  return useCallback(
    url => {
      const showFailure = (): void => {
        dispatch(showToast('error', t('errors.linkFailed')));
      };
      if (isOpenableUrl(url)) {
        links.openUrl(url).catch(showFailure);
      } else {
        showFailure();
      }
    },
    [dispatch, links, t],
  );
}
