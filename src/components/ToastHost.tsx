import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import { toastDismissed } from '../store/toastSlice';
import { cornerRadius, space, usePalette } from '../theme';
import { Icon } from './ui/Icon';
import { Label } from './ui/Label';

const TOAST_DURATION_MS = 5000;

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(state => state.toast.current);
  const message = toast && t(`errors.${toast.error}`);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message);
    return clock.startTimer(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
  }, [clock, dispatch, message, toast]);

  return (
    toast && (
      <Animated.View
        entering={FadeInDown}
        exiting={FadeOut}
        style={[
          styles.toast,
          { bottom: insets.bottom + space[16], backgroundColor: palette.raisedBackground },
        ]}
      >
        <Icon icon={CircleAlert} color="red" />
        <Label style={styles.message}>{message}</Label>
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space[16],
    right: space[16],
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingLeft: space[16],
    paddingRight: space[8],
    borderRadius: cornerRadius.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1, paddingVertical: 14 },
});
