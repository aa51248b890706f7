import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DeviceCodePanel } from '../components/connect/DeviceCodePanel';
import { NavigationBar } from '../components/ui/NavigationBar';
import { PillButton } from '../components/ui/PillButton';
import { ProgressLine } from '../components/ui/ProgressLine';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useDeviceFlow, type ConnectFailure } from '../hooks/useDeviceFlow';

const FAILURE_ICONS: Record<ConnectFailure, LucideIcon> = {
  denied: Ban,
  expired: TimerOff,
  configuration: CircleAlert,
  network: CloudOff,
  server: CircleAlert,
  storage: KeyRound,
};

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const { state, restartFlow } = useDeviceFlow();
  return (
    <ScreenLayout>
      <NavigationBar title={t('connectAccount')} />
      <ScrollContent style={styles.content}>
        {state.status === 'requesting' && <ProgressLine message={t('requestingCode')} />}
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
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
