import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { BehindLockContext } from '../../hooks/useIsBehindLock';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { SheetHost } from '../ui/SheetHost';

interface LockGateProps {
  lockScreen: ReactNode;
  children: ReactNode;
}

/**
 * While the app is locked, hides `children` from sight, touch and screen readers. They stay mounted,
 * so an unlock returns to the same screen, scroll position and draft.
 */
export function LockGate({ lockScreen, children }: LockGateProps): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <BehindLockContext value={isLocked}>{children}</BehindLockContext>
      </View>
      {isLocked && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <SheetHost>{lockScreen}</SheetHost>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
