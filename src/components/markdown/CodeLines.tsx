import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiffLineKind } from '../../markdown/diffLines';
import { getTint, space, typography, usePalette, type AccentColor } from '../../theme';
import { Label } from '../ui/Label';

const COLOR_BY_LINE_KIND: Partial<Record<DiffLineKind, AccentColor>> = {
  added: 'green',
  removed: 'red',
};

/** A longer line, such as minified code, wraps. */
const MAX_LINE_WIDTH = 2000;

interface CodeLinesProps {
  kind: DiffLineKind;
  children: ReactNode;
}

/** One or more lines of code, tinted across the full width when they are added or removed. */
export function CodeLines({ kind, children }: CodeLinesProps): ReactElement {
  const palette = usePalette();
  const color = COLOR_BY_LINE_KIND[kind];
  return (
    <View style={[styles.lines, color && { backgroundColor: getTint(palette, color) }]}>
      <Label variant="code" color={color} selectable style={styles.text}>
        {children}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: typography.code.lineHeight, paddingHorizontal: space[12] },
  text: { maxWidth: MAX_LINE_WIDTH },
});
