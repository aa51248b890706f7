import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import type { Thread } from '../../types/thread';
import { ExplanationSheet } from '../explanation/ExplanationSheet';
import { IconButton } from '../ui/IconButton';
import { NavigationBar } from '../ui/NavigationBar';

export function ConversationNavigationBar({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation(['common', 'explanation']);
  const openInBrowser = useOpenInBrowser(thread);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const [, repositoryName = ''] = thread.repo.split('/');
  return (
    <>
      <NavigationBar title={`${repositoryName} #${thread.subjectNumber}`}>
        <IconButton
          icon={CircleQuestionMark}
          label={t('explanation:title')}
          onPress={() => setIsExplanationOpen(true)}
        />
        <IconButton icon={ExternalLink} label={t('openInBrowser')} onPress={openInBrowser} />
      </NavigationBar>
      {isExplanationOpen && (
        <ExplanationSheet threadId={thread.id} onClose={() => setIsExplanationOpen(false)} />
      )}
    </>
  );
}
