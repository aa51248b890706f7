import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTimeAgo } from '../../i18n/formatTime';
import { refreshInbox } from '../../store/sync/refreshInbox';
import { selectFirstSyncProgress } from '../../store/sync/syncSelectors';
import { LANE_APPEARANCE } from '../laneAppearance';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusPanel } from '../ui/StatusPanel';
import { TextButton } from '../ui/TextButton';
import { ClearedItemsLink } from './ClearedItemsLink';
import { STATE_FILTER_APPEARANCE } from './stateFilterAppearance';
import { SyncProgressLine } from './SyncProgressLine';

export function EmptyList(): ReactElement {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { lane, filter, search } = useAppSelector(state => state.inboxView);
  const lastSyncAt = useAppSelector(state => state.sync.lastSyncAt);
  const firstSyncProgress = useAppSelector(selectFirstSyncProgress);

  if (search) {
    return (
      <StatusPanel
        icon={SearchX}
        color="labelSecondary"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  if (filter !== 'active') {
    return (
      <StatusPanel
        {...STATE_FILTER_APPEARANCE[filter]}
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`)}
      />
    );
  }
  if (firstSyncProgress) {
    return (
      <>
        <SyncProgressLine progress={firstSyncProgress} />
        <SkeletonRows rowCount={6} />
      </>
    );
  }
  const text =
    lastSyncAt === null
      ? { title: t('empty.neverCheckedTitle'), message: t('empty.neverChecked') }
      : {
          title: t('empty.title'),
          message: t('empty.lastChecked', { time: formatTimeAgo(lastSyncAt, now) }),
        };
  return (
    <StatusPanel {...LANE_APPEARANCE[lane]} {...text}>
      <TextButton label={t('checkNow')} onPress={() => dispatch(refreshInbox())} />
      <ClearedItemsLink />
    </StatusPanel>
  );
}
