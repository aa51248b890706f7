import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme';

/**
 * The root of a screen, clear of the status bar and the keyboard. Content applies the bottom inset
 * itself, so that lists scroll under the home indicator.
 */
export function ScreenLayout({ children }: { children?: ReactNode }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: palette.screenBackground,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
