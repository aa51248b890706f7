import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface HorizontalScrollProps extends ScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** Stacks `children` at the width of the widest one, and at least at the available width. */
export function HorizontalScroll({
  contentStyle,
  children,
  ...scrollViewProps
}: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      {...scrollViewProps}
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
