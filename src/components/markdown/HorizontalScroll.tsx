import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface HorizontalScrollProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Stacks `children` at the width of the widest one, and at least at the available width. */
export function HorizontalScroll({ contentStyle, children }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      style={styles.viewport}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1, flexDirection: 'column' },
});
