import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { DisconnectSheet } from '../components/account/DisconnectSheet';
import { AppMark } from '../components/ui/AppMark';
import { Label } from '../components/ui/Label';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStatus } from '../hooks/useAppStatus';
import { useBackButton } from '../hooks/useBackButton';
import { useIsBiometricsEnrolled } from '../hooks/useIsBiometricsEnrolled';
import { unlockApp } from '../store/lock/unlockApp';
import { space } from '../theme';

export function LockScreen(): ReactElement {
  const { t } = useTranslation(['lock', 'account', 'common']);
  const dispatch = useAppDispatch();
  const appStatus = useAppStatus();
  const isEnrolled = useIsBiometricsEnrolled();
  const { gracePeriod, promptStatus } = useAppSelector(state => state.lock);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPromptDue = promptStatus === 'due' && gracePeriod === null && appStatus === 'active';
  const hasFailed = promptStatus === 'failed';
  const failureMessage = t(isEnrolled ? 'screen.failed' : 'screen.notEnrolled');

  useAnnouncement(hasFailed ? failureMessage : undefined);
  useBackButton(true, BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isPromptDue) {
      void dispatch(unlockApp());
    }
  }, [dispatch, isPromptDue]);

  return (
    <ScreenLayout>
      <ScrollContent>
        <View style={styles.message}>
          <AppMark size={72} />
          <Label role="heading" variant="title" isCentered style={styles.title}>
            {t('screen.title')}
          </Label>
          <Label color="labelSecondary" isCentered>
            {hasFailed ? failureMessage : t('screen.instruction')}
          </Label>
        </View>
        <View style={styles.buttons}>
          {hasFailed && (
            <>
              <PillButton
                icon={ScanFace}
                label={t('common:retry')}
                onPress={() => dispatch(unlockApp())}
              />
              <PillButton
                variant="plain"
                label={t('account:disconnect.action')}
                onPress={() => setIsConfirming(true)}
              />
            </>
          )}
        </View>
      </ScrollContent>
      {hasFailed && isConfirming && <DisconnectSheet onClose={() => setIsConfirming(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    padding: space[12],
  },
  title: { marginTop: space[12] },
  // The height of both buttons, so that the message does not move when they appear.
  buttons: { minHeight: 108, gap: space[8] },
});
