import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import type { Thread } from '../../types/thread';
import { Banner } from '../ui/Banner';

export function TruncationNotice({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation('conversation');
  const openInBrowser = useOpenInBrowser(thread);
  return (
    <Banner icon={ExternalLink} color="orange" message={t('truncated')} onPress={openInBrowser} />
  );
}
