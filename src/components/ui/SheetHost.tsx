import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<() => () => void>(() => () => undefined);

/**
 * Renders sheets above `children`, which it hides from screen readers meanwhile. Sheets are not
 * native modals, so the lock screen can cover them.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
