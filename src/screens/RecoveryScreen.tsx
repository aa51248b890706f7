import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisconnectSheet } from '../components/account/DisconnectSheet';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useAppDispatch } from '../hooks/storeHooks';
import { launchApp } from '../store/session/launchApp';
import type { StorageProblem } from '../store/session/sessionSlice';

export function RecoveryScreen({ problem }: { problem: StorageProblem }): ReactElement {
  const { t } = useTranslation(['common', 'account']);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScreenLayout>
      <ScrollContent>
        <StatusPanel
          icon={DatabaseZap}
          color="orange"
          title={t(`recovery.${problem}.title`)}
          message={t(`recovery.${problem}.message`)}
        >
          <PillButton label={t('tryAgain')} onPress={() => dispatch(launchApp())} />
          <PillButton
            variant="plain"
            label={t('account:startOver')}
            onPress={() => setIsConfirming(true)}
          />
        </StatusPanel>
      </ScrollContent>
      {isConfirming && <DisconnectSheet onClose={() => setIsConfirming(false)} />}
    </ScreenLayout>
  );
}
