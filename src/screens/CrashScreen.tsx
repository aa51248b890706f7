import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScrollContent>
        <StatusPanel
          icon={TriangleAlert}
          color="red"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <PillButton label={t('tryAgain')} onPress={resetErrorBoundary} />
        </StatusPanel>
      </ScrollContent>
    </ScreenLayout>
  );
}
