import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { PROSE_LINE_HEIGHT } from './createTextStyles';

interface ListItemProps {
  /** Undefined in a bulleted list. */
  ordinal?: number;
  /** Undefined unless the item is a task. */
  isChecked?: boolean;
  children: ReactNode;
}

export function ListItem({ ordinal, isChecked, children }: ListItemProps): ReactElement {
  return (
    <View style={styles.item}>
      {isChecked === undefined ? (
        <Label color="labelSecondary" aria-hidden={ordinal === undefined} style={styles.marker}>
          {ordinal === undefined ? '•' : `${ordinal}.`}
        </Label>
      ) : (
        <TaskMarker isChecked={isChecked} />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function TaskMarker({ isChecked }: { isChecked: boolean }): ReactElement {
  const { t } = useTranslation('markdown');
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isChecked ? 'task.checked' : 'task.unchecked')}
      style={[styles.taskMarker, { height: PROSE_LINE_HEIGHT * fontScale }]}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'green' : 'labelSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space[8] },
  marker: { lineHeight: PROSE_LINE_HEIGHT, fontVariant: ['tabular-nums'] },
  taskMarker: { justifyContent: 'center' },
  content: { flex: 1, gap: space[4] },
});
