import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { GitHubSettingsRow } from './GitHubSettingsRow';

const CAUSES = [
  { name: 'sso', page: 'tokens', icon: KeyRound, color: 'orange' },
  { name: 'approval', page: 'appAccess', icon: Building, color: 'purple' },
  { name: 'delivery', page: 'notifications', icon: BellOff, color: 'blue' },
] as const;

export function MissingNotificationsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'missing' });
  const navigation = useNavigation();

  function openConnectScreen(): void {
    onClose();
    navigation.navigate('Connect');
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {CAUSES.map(({ name, ...rowProps }) => (
        <GitHubSettingsRow
          key={name}
          {...rowProps}
          title={t(`${name}.title`)}
          detail={t(`${name}.detail`)}
        />
      ))}
      <View style={styles.footer}>
        <PillButton variant="secondary" label={t('reconnect')} onPress={openConnectScreen} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space[16], paddingTop: space[12] },
});
