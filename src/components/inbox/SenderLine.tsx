import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '../../types/notification';
import { Avatar } from '../ui/Avatar';
import { Label } from '../ui/Label';
import { describeReason, getSenderName } from './describeNotification';

export function SenderLine({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation('inbox');
  const senderName = getSenderName(notification, t);
  const reason = describeReason(notification, t);
  return (
    <View style={styles.line}>
      <Avatar name={senderName} url={notification.activity?.actor.avatarUrl ?? null} size={18} />
      <Label variant="footnote" color="labelSecondary" style={styles.text}>
        <Label variant="footnote" color="labelSecondary" weight="semibold">
          {senderName}
        </Label>
        {' · '}
        <Label variant="footnote" color={reason.color}>
          {reason.text}
        </Label>
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  text: { flex: 1, minWidth: 0 },
});
