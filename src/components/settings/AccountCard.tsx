import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTimeAgo } from '../../i18n/formatTime';
import { space } from '../../theme';
import type { Account } from '../../types/account';
import { Avatar } from '../ui/Avatar';
import { InsetCard } from '../ui/InsetCard';
import { Label } from '../ui/Label';

export function AccountCard({ account }: { account: Account }): ReactElement {
  const syncStatus = useSyncStatus();
  return (
    <InsetCard>
      <View accessible style={styles.row}>
        <Avatar name={account.login} url={account.avatarUrl} size={44} />
        <View style={styles.text}>
          <Label variant="headline">{account.login}</Label>
          <Label variant="footnote" color="labelSecondary">
            {syncStatus}
          </Label>
        </View>
      </View>
    </InsetCard>
  );
}

function useSyncStatus(): string {
  const { t } = useTranslation('settings');
  const now = useCurrentTime();
  const isExpired = useAppSelector(state => state.session.status === 'expired');
  const lastSyncAt = useAppSelector(state => state.sync.lastSyncAt);
  if (isExpired) {
    return t('account.expired');
  }
  return lastSyncAt === null
    ? t('account.neverSynced')
    : t('account.synced', { time: formatTimeAgo(lastSyncAt, now) });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    paddingHorizontal: space[16],
    paddingVertical: space[12],
  },
  text: { flex: 1 },
});
