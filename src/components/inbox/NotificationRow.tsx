import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { cornerRadius } from '../../theme';
import type { Notification } from '../../types/notification';
import { getAvailableToggles, getToggleAccessibilityLabel } from '../toggles/availableToggles';
import { SwipeToggles } from '../toggles/SwipeToggles';
import type { RequestToggle } from '../toggles/useToggleRequests';
import { Hairline } from '../ui/Hairline';
import { Touchable } from '../ui/Touchable';
import { getRowChips } from './getRowChips';
import { getRowLabel } from './getRowLabel';
import { NotificationContent } from './NotificationContent';

interface NotificationRowProps {
  notification: Notification;
  ageText: string;
  snoozeTimeText: string | null;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isFirstInSection: boolean;
  isLastInSection: boolean;
  isSwipedOpen: boolean;
  onOpen(notification: Notification): void;
  onSelect(notification: Notification): void;
  onSwipedRowChange(threadId: string | null): void;
  onToggle: RequestToggle;
}

export const NotificationRow = memo(function NotificationRowView({
  notification,
  ageText,
  snoozeTimeText,
  isSelected,
  isFirstInSection,
  isLastInSection,
  isSwipedOpen,
  onOpen,
  onSelect,
  onSwipedRowChange,
  onToggle,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { t: translateToggle } = useTranslation('toggles');
  const { id } = notification;
  const isSelecting = isSelected !== undefined;
  const chips = getRowChips(notification, snoozeTimeText, t);
  const toggles = getAvailableToggles([notification]);
  const toggleNames = Object.values(toggles);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toggleName = toggleNames.find(name => name === nativeEvent.actionName);
    if (toggleName) {
      onToggle([id], toggleName);
    } else {
      onSelect(notification);
    }
  }

  return (
    <View style={[styles.row, isFirstInSection && styles.first, isLastInSection && styles.last]}>
      <SwipeToggles
        threadId={id}
        toggles={toggles}
        isEnabled={!isSelecting}
        isOpen={isSwipedOpen}
        onOpenChange={isOpen => onSwipedRowChange(isOpen ? id : null)}
        onToggle={name => onToggle([id], name)}
      >
        {isSwipeIdle => (
          <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            aria-label={getRowLabel(notification, [...chips.map(chip => chip.label), ageText], t)}
            accessibilityActions={[
              ...toggleNames.map(name => ({
                name,
                label: getToggleAccessibilityLabel(name, translateToggle),
              })),
              { name: 'select', label: t('selection.select') },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={
              isSwipeIdle ? () => (isSelecting ? onSelect : onOpen)(notification) : undefined
            }
            onLongPress={isSwipeIdle ? () => onSelect(notification) : undefined}
          >
            <NotificationContent
              notification={notification}
              ageText={ageText}
              chips={chips}
              isSelected={isSelected}
            />
          </Touchable>
        )}
      </SwipeToggles>
      {!isLastInSection && <Hairline />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: cornerRadius.card, borderTopRightRadius: cornerRadius.card },
  last: { borderBottomLeftRadius: cornerRadius.card, borderBottomRightRadius: cornerRadius.card },
});
