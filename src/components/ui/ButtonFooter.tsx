import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '../../hooks/useToastClearance';
import { space } from '../../theme';

/** Keeps a screen's main buttons visible below its scrolling content. */
export function ButtonFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  useToastClearance();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom + space[8], space[16]) }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space[8], paddingHorizontal: space[16], paddingTop: space[8] },
});
