import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceCodePanel } from '../components/connect/DeviceCodePanel';
import { NavigationBar } from '../components/ui/NavigationBar';
import { PillButton } from '../components/ui/PillButton';
import { ProgressLine } from '../components/ui/ProgressLine';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useDeviceFlow } from '../hooks/useDeviceFlow';
import { useServices } from '../hooks/useServices';
import type { DeviceFlowFailure } from '../services/github/auth/deviceFlow';
import type { ConnectFailure } from '../services/github/auth/getConnectFailure';
import { space } from '../theme';
import { PersonalTokenScreen } from './PersonalTokenScreen';

const FAILURE_ICONS: Record<DeviceFlowFailure | ConnectFailure, LucideIcon> = {
  denied: Ban,
  expired: TimerOff,
  configuration: CircleAlert,
  network: CloudOff,
  server: CircleAlert,
  storage: KeyRound,
};

/** The device flow, or the token form in a build without a client ID. */
export function ConnectScreen(): ReactElement {
  const { clientId } = useServices().githubConfig;
  return clientId === null ? <PersonalTokenScreen /> : <DeviceFlowScreen />;
}

function DeviceFlowScreen(): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const navigation = useNavigation();
  const { state, restartFlow } = useDeviceFlow();
  return (
    <ScreenLayout>
      <NavigationBar title={t('connectAccount')} />
      <ScrollContent style={styles.content}>
        {state.status === 'requesting' && (
          <View style={styles.progress}>
            <ProgressLine message={t('requestingCode')} />
          </View>
        )}
        {state.status === 'waiting' && <DeviceCodePanel code={state.code} />}
        {state.status === 'failed' && (
          <StatusPanel
            icon={FAILURE_ICONS[state.failure]}
            color="orange"
            title={t(`failures.${state.failure}.title`)}
            message={t(`failures.${state.failure}.message`)}
          >
            <PillButton label={t('common:tryAgain')} onPress={restartFlow} />
          </StatusPanel>
        )}
        <PillButton
          variant="plain"
          label={t('usePersonalToken')}
          onPress={() => navigation.dispatch(StackActions.replace('PersonalToken'))}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[4] },
  progress: { flexGrow: 1, justifyContent: 'center' },
});
