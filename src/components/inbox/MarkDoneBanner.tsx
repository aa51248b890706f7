import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleNotifications } from '../../store/inbox/inboxSelectors';
import { toggleThreads } from '../../store/threads/toggleThreads';
import { isHiddenByRule } from '../../triage/inbox/stateFilters';
import { Banner } from '../ui/Banner';

/** Rules archive only on the device. This turns the visible rule archives into manual ones. */
export function MarkDoneBanner(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const threadIds = useAppSelector(selectVisibleNotifications)
    .filter(notification => notification.archived && isHiddenByRule(notification))
    .map(({ id }) => id);
  if (threadIds.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={CheckCheck}
      color="green"
      message={t('markDone', { count: threadIds.length })}
      onPress={() => dispatch(toggleThreads(threadIds, { name: 'archive' }))}
    />
  );
}
