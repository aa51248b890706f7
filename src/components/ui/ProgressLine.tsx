import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import { Label } from './Label';

export function ProgressLine({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  return (
    <View accessible aria-live="polite" style={styles.line}>
      <ActivityIndicator color={palette.labelSecondary} />
      <Label variant="footnote" color="labelSecondary" style={styles.message}>
        {message}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
  },
  message: { flexShrink: 1 },
});
