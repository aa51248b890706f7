import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, space, type ForegroundColor } from '../../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ForegroundColor;
}

export function TextButton({ label, onPress, color = 'green' }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Label color={color} weight="semibold" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space[8],
    alignItems: 'center',
    justifyContent: 'center',
  },
});
