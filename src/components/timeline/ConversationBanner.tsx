import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatClockTime } from '../../i18n/formatTime';
import { space } from '../../theme';
import type { Conversation, ConversationFailure } from '../../types/conversation';
import { Banner } from '../ui/Banner';
import { useFailureNotice } from './useFailureNotice';

interface ConversationBannerProps {
  conversation: Conversation;
  failure: ConversationFailure | null;
  onRetry(): void;
}

/** The reason why the shown conversation may be out of date, if there is one. */
export function ConversationBanner({
  conversation,
  failure,
  onRetry,
}: ConversationBannerProps): ReactElement | null {
  const { t } = useTranslation(['conversation', 'common']);
  if (!failure && !conversation.isStatusMissing) {
    return null;
  }
  return (
    <View style={styles.container}>
      {failure ? (
        <RefreshFailureBanner
          failure={failure}
          fetchedAt={conversation.fetchedAt}
          onRetry={onRetry}
        />
      ) : (
        <Banner
          icon={Info}
          color="orange"
          message={t('statusMissing')}
          trailingText={t('common:retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

interface RefreshFailureBannerProps {
  failure: ConversationFailure;
  fetchedAt: number;
  onRetry(): void;
}

function RefreshFailureBanner({
  failure,
  fetchedAt,
  onRetry,
}: RefreshFailureBannerProps): ReactElement {
  const { t } = useTranslation('conversation');
  const now = useCurrentTime();
  const { icon, color, title, action } = useFailureNotice(failure, onRetry);
  return (
    <Banner
      icon={icon}
      color={color}
      message={t('savedCopy', { reason: title, time: formatClockTime(fetchedAt, now) })}
      {...(failure !== 'offline' && { trailingText: action.label, onPress: action.onPress })}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space[16], paddingVertical: space[8] },
});
