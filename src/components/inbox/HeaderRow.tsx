import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

interface HeaderRowProps {
  children: ReactNode;
  actions: ReactNode;
}

/** The Inbox's headers share one height, so that switching between them does not move the list. */
export function HeaderRow({ children, actions }: HeaderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space[16],
    paddingRight: 6,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space[8] },
});
