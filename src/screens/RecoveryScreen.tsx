import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useAppDispatch } from '../hooks/storeHooks';
import { launchApp } from '../store/session/launchApp';
import type { StorageProblem } from '../store/session/sessionSlice';

export function RecoveryScreen({ problem }: { problem: StorageProblem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
        </StatusPanel>
      </ScrollContent>
    </ScreenLayout>
  );
}
