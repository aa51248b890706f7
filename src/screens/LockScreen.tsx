import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { DisconnectSheet } from '../components/account/DisconnectSheet';
import { AppMark } from '../components/ui/AppMark';
import { ButtonFooter } from '../components/ui/ButtonFooter';
import { Label } from '../components/ui/Label';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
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

  useBackButton(true, BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isPromptDue) {
      void dispatch(unlockApp());
    }
  }, [dispatch, isPromptDue]);

  return (
    <ScreenLayout>
      <ScrollContent style={styles.content}>
        <AppMark size={72} />
        <Label role="heading" variant="title" isCentered style={styles.title}>
          {t('screen.title')}
        </Label>
        <Label aria-live="polite" color="labelSecondary" isCentered>
          {hasFailed ? failureMessage : t('screen.instruction')}
        </Label>
      </ScrollContent>
      {hasFailed && (
        <ButtonFooter>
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
        </ButtonFooter>
      )}
      {hasFailed && isConfirming && <DisconnectSheet onClose={() => setIsConfirming(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    paddingHorizontal: space[24],
  },
  title: { marginTop: space[12] },
});
