import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DisconnectGroup } from '../components/account/DisconnectGroup';
import { NotificationSettingsGroup } from '../components/alerts/NotificationSettingsGroup';
import { LockSettingsGroup } from '../components/lock/LockSettingsGroup';
import { AccountCard } from '../components/settings/AccountCard';
import { GeneralSettingsGroup } from '../components/settings/GeneralSettingsGroup';
import { LaneSettingsGroup } from '../components/settings/LaneSettingsGroup';
import { NavigationBar } from '../components/ui/NavigationBar';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useAppSelector } from '../hooks/storeHooks';
import { space } from '../theme';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const account = useAppSelector(state => state.session.account);
  return (
    <ScreenLayout>
      <NavigationBar title={t('title')} />
      <ScrollContent>
        {account && <AccountCard account={account} />}
        <LockSettingsGroup />
        <LaneSettingsGroup />
        <NotificationSettingsGroup />
        <GeneralSettingsGroup />
        <View style={styles.disconnect}>
          <DisconnectGroup />
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  disconnect: { marginTop: space[24] },
});
