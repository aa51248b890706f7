import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationContent } from '../components/timeline/ConversationContent';
import { ConversationNavigationBar } from '../components/timeline/ConversationNavigationBar';
import type { ToggleName } from '../components/toggles/availableToggles';
import { ToggleBar } from '../components/toggles/ToggleBar';
import { NavigationBar } from '../components/ui/NavigationBar';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useAppSelector } from '../hooks/storeHooks';
import type { RouteParams } from '../navigation/routes';
import { selectNotification } from '../store/threads/notificationSelectors';

const CLOSING_TOGGLES: ToggleName[] = ['unread', 'snooze', 'mute', 'archive'];

export function ConversationScreen({
  navigation,
  route,
}: NativeStackScreenProps<RouteParams, 'Conversation'>): ReactElement {
  const { t } = useTranslation('conversation');
  const notification = useAppSelector(state => selectNotification(state, route.params.threadId));

  function handleToggle(name: ToggleName): void {
    if (CLOSING_TOGGLES.includes(name)) {
      navigation.popTo('Inbox');
    }
  }

  if (!notification) {
    return (
      <ScreenLayout>
        <NavigationBar title={t('title')} />
        <ScrollContent>
          <StatusPanel
            icon={Inbox}
            color="labelSecondary"
            title={t('removed.title')}
            message={t('removed.message')}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    // Navigating to another thread reuses this screen, so the key starts a new visit.
    <ScreenLayout key={notification.id}>
      <ConversationNavigationBar thread={notification} />
      <ConversationContent thread={notification} />
      <ToggleBar notifications={[notification]} onToggle={handleToggle} />
    </ScreenLayout>
  );
}
