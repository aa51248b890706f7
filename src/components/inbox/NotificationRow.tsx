import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, usePalette } from '../../theme';
import type { Notification } from '../../types/notification';
import { Hairline } from '../ui/Hairline';
import { Touchable } from '../ui/Touchable';
import { getRowLabel } from './getRowLabel';
import { NotificationContent } from './NotificationContent';

interface NotificationRowProps {
  notification: Notification;
  ageText: string;
  isFirstInSection: boolean;
  isLastInSection: boolean;
  onOpen(notification: Notification): void;
}

export const NotificationRow = memo(function NotificationRowView({
  notification,
  ageText,
  isFirstInSection,
  isLastInSection,
  onOpen,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('inbox');
  const palette = usePalette();
  return (
    <View
      style={[
        { backgroundColor: palette.cardBackground },
        isFirstInSection && styles.first,
        isLastInSection && styles.last,
      ]}
    >
      <Touchable
        aria-label={getRowLabel(notification, ageText, t)}
        onPress={() => onOpen(notification)}
      >
        <NotificationContent notification={notification} ageText={ageText} />
      </Touchable>
      {!isLastInSection && <Hairline />}
    </View>
  );
});

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: cornerRadius.card, borderTopRightRadius: cornerRadius.card },
  last: { borderBottomLeftRadius: cornerRadius.card, borderBottomRightRadius: cornerRadius.card },
});
