import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { Label } from '../ui/Label';

export function Snippet({ text, lineCount }: { text: string; lineCount?: number }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.quote, { borderColor: palette.separator }]}>
      <Label variant="footnote" color="labelSecondary" numberOfLines={lineCount}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { marginTop: 2, borderLeftWidth: 2, paddingLeft: space[8] },
});
