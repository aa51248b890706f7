import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';

export function Hairline(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.line, { backgroundColor: palette.separator }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
