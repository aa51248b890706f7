import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, usePalette, type ForegroundColor } from '../../theme';

interface LabelProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  weight?: 'regular' | 'semibold';
  isCentered?: boolean;
  ref?: Ref<Text>;
}

/** Text in the app's typography and palette. */
export function Label({
  variant = 'body',
  color = 'labelPrimary',
  weight,
  isCentered,
  style,
  ...textProps
}: LabelProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: palette[color] },
        weight && styles[weight],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
