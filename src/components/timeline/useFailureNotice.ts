import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatClockTime } from '../../i18n/formatTime';
import type { ConversationFailure } from '../../types/conversation';
import type { IconAppearance } from '../ui/Icon';

const FAILURE_APPEARANCE: Record<ConversationFailure, IconAppearance> = {
  offline: { icon: CloudOff, color: 'orange' },
  network: { icon: CloudOff, color: 'red' },
  server: { icon: CircleAlert, color: 'red' },
  rejected: { icon: CircleAlert, color: 'red' },
  rateLimited: { icon: Hourglass, color: 'orange' },
  unauthorized: { icon: KeyRound, color: 'red' },
  forbidden: { icon: Lock, color: 'orange' },
  missingScope: { icon: Lock, color: 'orange' },
  notFound: { icon: SearchX, color: 'orange' },
};

interface FailureNotice extends IconAppearance {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

/** What to tell the user about `failure`, and the next step to offer. */
export function useFailureNotice(failure: ConversationFailure, onRetry: () => void): FailureNotice {
  const { t } = useTranslation(['conversation', 'common']);
  const navigation = useNavigation();
  const now = useCurrentTime();
  const rateLimitedUntil = useAppSelector(state => state.sync.rateLimitedUntil);
  return {
    ...FAILURE_APPEARANCE[failure],
    title: t(`failures.${failure}.title`),
    message:
      failure === 'rateLimited' && rateLimitedUntil !== null
        ? t('failures.rateLimited.pausedMessage', { time: formatClockTime(rateLimitedUntil, now) })
        : t(`failures.${failure}.message`),
    action:
      failure === 'unauthorized'
        ? { label: t('reconnect'), onPress: () => navigation.navigate('Connect') }
        : { label: t('common:retry'), onPress: onRetry },
  };
}
