import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Label } from './Label';

export function SectionCaption({ title }: { title: string }): ReactElement {
  return (
    <Label role="heading" variant="caption" color="labelSecondary" style={styles.caption}>
      {title}
    </Label>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingTop: space[16],
    paddingBottom: space[8],
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
});
