import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import type { ConversationFailure } from '../../types/conversation';
import type { Thread } from '../../types/thread';
import { PillButton } from '../ui/PillButton';
import { StatusPanel } from '../ui/StatusPanel';
import { useFailureNotice } from './useFailureNotice';

/** The browser has its own GitHub session, which these failures do not affect. */
const ACCESS_FAILURES: ConversationFailure[] = ['forbidden', 'missingScope', 'rejected'];

interface LoadFailurePanelProps {
  thread: Thread;
  failure: ConversationFailure;
  onRetry(): void;
}

export function LoadFailurePanel({
  thread,
  failure,
  onRetry,
}: LoadFailurePanelProps): ReactElement {
  const { t } = useTranslation();
  const { action, ...notice } = useFailureNotice(failure, onRetry);
  const openInBrowser = useOpenInBrowser(thread);
  return (
    <StatusPanel {...notice}>
      <PillButton {...action} />
      {ACCESS_FAILURES.includes(failure) && (
        <PillButton variant="plain" label={t('openInBrowser')} onPress={openInBrowser} />
      )}
    </StatusPanel>
  );
}
