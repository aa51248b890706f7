import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegistrationCount, type Register } from '../../hooks/useRegistrationCount';

export const SheetRegistryContext = createContext<Register>(() => () => undefined);

/**
 * Renders sheets above `children`, which it hides from screen readers meanwhile. Sheets are not
 * native modals, so the lock screen can cover them.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, registerSheet] = useRegistrationCount();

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
