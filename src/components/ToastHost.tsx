import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAppStatus } from '../hooks/useAppStatus';
import { useIsBehindLock } from '../hooks/useIsBehindLock';
import { useRegistrationCount } from '../hooks/useRegistrationCount';
import { useServices } from '../hooks/useServices';
import { BottomBarRegistryContext } from '../hooks/useToastClearance';
import { toastDismissed, type Toast } from '../store/toast/toastSlice';
import { undoToastAction } from '../store/toast/toastThunks';
import { UNDO_WINDOW_MS } from '../sync/queue/MutationSender';
import { BAR_FONT_SCALE_LIMIT, cornerRadius, FLOATING_SHADOW, space, usePalette } from '../theme';
import { Icon } from './ui/Icon';
import { Label } from './ui/Label';
import { TextButton } from './ui/TextButton';

const ERROR_DURATION_MS = 10_000;
const BOTTOM_BAR_CLEARANCE = 60;

const TOAST_ICONS: Record<Toast['kind'], LucideIcon> = {
  success: Check,
  error: CircleAlert,
  archive: Archive,
  mute: BellOff,
  snooze: Clock,
  delete: Trash,
};

/** Shows the current toast above `children`, and above their bottom bar if they have one. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const toast = useAppSelector(state => state.toast.current);
  const [bottomBarCount, registerBottomBar] = useRegistrationCount();
  return (
    <BottomBarRegistryContext value={registerBottomBar}>
      {children}
      {toast && (
        <ToastView toast={toast} clearance={bottomBarCount > 0 ? BOTTOM_BAR_CLEARANCE : 0} />
      )}
    </BottomBarRegistryContext>
  );
}

function ToastView({ toast, clearance }: { toast: Toast; clearance: number }): ReactElement {
  const { t } = useTranslation();
  const { clock, systemUi } = useServices();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isError = toast.kind === 'error';
  const appStatus = useAppStatus();
  const isBehindLock = useIsBehindLock();
  // A mutation can fail in the background, so an error is deferred until the app is visible.
  const isDeferred = isError && (appStatus !== 'active' || isBehindLock);

  useEffect(() => {
    if (!isDeferred && !isBehindLock) {
      systemUi.announceMessage(toast.message);
    }
  }, [isBehindLock, isDeferred, systemUi, toast]);

  useEffect(() => {
    if (isDeferred) {
      return undefined;
    }
    return clock.startTimer(
      () => dispatch(toastDismissed()),
      isError ? ERROR_DURATION_MS : UNDO_WINDOW_MS,
    );
  }, [clock, dispatch, isError, isDeferred, toast]);

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[
        styles.toast,
        {
          bottom: insets.bottom + clearance + space[20],
          backgroundColor: palette.raisedBackground,
        },
      ]}
    >
      <Icon icon={TOAST_ICONS[toast.kind]} color={isError ? 'red' : 'labelPrimary'} />
      <Label numberOfLines={4} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.message}>
        {toast.message}
      </Label>
      {toast.canUndo && (
        <TextButton label={t('undo')} onPress={() => dispatch(undoToastAction())} />
      )}
    </Animated.View>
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
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, marginVertical: 14 },
});
