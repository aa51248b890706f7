import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import { formatTimeAgo } from '../../i18n/formatTime';
import { markThreadOpened } from '../../store/threads/toggleThreads';
import { space } from '../../theme';
import type { Notification } from '../../types/notification';
import { getSubjectAppearance } from '../subjectAppearance';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { formatSubjectReference, getSnippet, getTitle, getTypeName } from './describeNotification';
import { SenderLine } from './SenderLine';
import { Snippet } from './Snippet';

interface SummarySheetProps {
  notification: Notification;
  onExplain(threadId: string): void;
  onClose(): void;
}

export function SummarySheet({
  notification,
  onExplain,
  onClose,
}: SummarySheetProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common', 'explanation']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openInBrowser = useOpenInBrowser(notification);
  const now = useCurrentTime();
  const { details, enrichmentStatus } = notification;
  const appearance = getSubjectAppearance(notification, details?.state);
  const snippet = getSnippet(notification);
  const hasConversation =
    notification.subjectType === 'Issue' && notification.subjectNumber !== null;

  function markReadAndOpen(): void {
    void dispatch(markThreadOpened(notification.id));
    openInBrowser();
  }

  function openExplanation(): void {
    onClose();
    onExplain(notification.id);
  }

  function openConversation(): void {
    onClose();
    navigation.navigate('Conversation', { threadId: notification.id });
  }

  return (
    <Sheet title={getTypeName(notification, t)} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.subject}>
          <IconTile {...appearance} />
          <View style={styles.reference}>
            <Label variant="footnote" weight="semibold">
              {formatSubjectReference(notification)}
            </Label>
            <Label variant="footnote" color="labelSecondary">
              {formatTimeAgo(notification.updatedAt, now)}
            </Label>
          </View>
          {details?.state && (
            <Chip label={t(`common:states.${details.state}`)} color={appearance.color} />
          )}
        </View>
        <Label variant="title" selectable>
          {getTitle(notification, t)}
        </Label>
        <SenderLine notification={notification} />
        {snippet !== null && <Snippet text={snippet} />}
        {enrichmentStatus !== 'complete' && (
          <Banner icon={Info} color="orange" message={t(`summary.${enrichmentStatus}`)} />
        )}
        <View style={styles.buttons}>
          {hasConversation && (
            <PillButton
              icon={MessagesSquare}
              label={t('summary.readConversation')}
              onPress={openConversation}
            />
          )}
          <PillButton
            variant={hasConversation ? 'secondary' : 'primary'}
            icon={ExternalLink}
            label={t('common:openInBrowser')}
            onPress={markReadAndOpen}
          />
          <PillButton variant="plain" label={t('explanation:title')} onPress={openExplanation} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[12], paddingHorizontal: space[16] },
  subject: { flexDirection: 'row', alignItems: 'center', gap: space[12] },
  reference: { flex: 1 },
  buttons: { gap: space[8], marginTop: space[8] },
});
