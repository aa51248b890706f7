import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Label } from './Label';

/** An explanation below a card. */
export function CardFootnote({ text }: { text: string }): ReactElement {
  return (
    <Label variant="footnote" color="labelSecondary" style={styles.footnote}>
      {text}
    </Label>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: space[8] },
});
