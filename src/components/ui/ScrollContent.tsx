import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';

interface ScrollContentProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body, with the standard margins and at least the height of the screen. */
export function ScrollContent({ children, style }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space[16] }, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space[16], paddingTop: space[12] },
});
