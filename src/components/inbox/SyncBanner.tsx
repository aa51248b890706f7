import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatClockTime } from '../../i18n/formatTime';
import { refreshInbox } from '../../store/sync/refreshInbox';
import { getRateLimitDelayMs } from '../../sync/syncTiming';
import { Banner } from '../ui/Banner';

/** The most important reason why the inbox may be out of date, if there is one. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const isExpired = useAppSelector(state => state.session.status === 'expired');
  const sync = useAppSelector(state => state.sync);
  const { lastError, lastSyncAt, pendingCount } = sync;
  const pendingText = pendingCount > 0 ? t('banners.pending', { count: pendingCount }) : undefined;

  if (isExpired) {
    return (
      <Banner
        icon={KeyRound}
        color="red"
        message={t('banners.expired')}
        onPress={() => navigation.navigate('Connect')}
      />
    );
  }
  if (!isOnline) {
    const message =
      lastSyncAt === null
        ? t('banners.offlineNeverSynced')
        : t('banners.offline', { time: formatClockTime(lastSyncAt, now) });
    return <Banner icon={CloudOff} color="orange" message={message} trailingText={pendingText} />;
  }
  const rateLimitDelayMs = getRateLimitDelayMs(sync, now);
  if (rateLimitDelayMs > 0) {
    const message = t('banners.rateLimited', {
      time: formatClockTime(now + rateLimitDelayMs, now),
    });
    return <Banner icon={Hourglass} color="orange" message={message} trailingText={pendingText} />;
  }
  if (lastError !== null) {
    const hasOwnMessage =
      lastError === 'network' || lastError === 'server' || lastError === 'storage';
    return (
      <Banner
        icon={CircleAlert}
        color="red"
        message={compact([t(`banners.${hasOwnMessage ? lastError : 'refused'}`), pendingText]).join(
          ' · ',
        )}
        trailingText={t('common:retry')}
        onPress={() => dispatch(refreshInbox())}
      />
    );
  }
  return null;
}
