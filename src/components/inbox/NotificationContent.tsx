import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { cornerRadius, space, usePalette } from '../../theme';
import type { Notification } from '../../types/notification';
import { CHECK_APPEARANCE, getSubjectAppearance } from '../subjectAppearance';
import { Chip, type ChipProps } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';
import { formatSubjectReference, getSnippet, getTitle } from './describeNotification';
import { SelectionMark } from './SelectionMark';
import { SenderLine } from './SenderLine';
import { Snippet } from './Snippet';

interface NotificationContentProps {
  notification: Notification;
  ageText: string;
  chips: ChipProps[];
  /** Undefined outside selection mode. */
  isSelected?: boolean;
}

export function NotificationContent({
  notification,
  ageText,
  chips,
  isSelected,
}: NotificationContentProps): ReactElement {
  const { t } = useTranslation('inbox');
  const isFontLarge = useIsFontLarge();
  const palette = usePalette();
  const { details, lane, read } = notification;
  const snippet = !read && lane !== 'bots' ? getSnippet(notification) : null;
  return (
    <View style={styles.content}>
      {isSelected === undefined ? (
        <IconTile {...getSubjectAppearance(notification, details?.state)} />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      <View style={styles.body}>
        <View>
          <View style={styles.metadata}>
            <Label
              variant="footnote"
              color="labelSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.reference}
            >
              {formatSubjectReference(notification)}
            </Label>
            {details?.checks && <Icon {...CHECK_APPEARANCE[details.checks]} size={15} />}
            <Label variant="footnote" color="labelSecondary" style={styles.age}>
              {ageText}
            </Label>
            {!read && <View style={[styles.unreadDot, { backgroundColor: palette.blue }]} />}
          </View>
          <Label weight={read ? 'regular' : 'semibold'} numberOfLines={isFontLarge ? 4 : 2}>
            {getTitle(notification, t)}
          </Label>
        </View>
        <SenderLine notification={notification} />
        {snippet !== null && <Snippet text={snippet} lineCount={1} />}
        {chips.length > 0 && (
          <View style={styles.chips}>
            {chips.map((chip, index) => (
              <Chip key={index} {...chip} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: space[12],
    paddingHorizontal: 14,
    paddingVertical: space[12],
  },
  body: { flex: 1, gap: space[4] },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reference: { flexShrink: 1 },
  age: { marginLeft: 'auto', flexShrink: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: cornerRadius.pill },
});
