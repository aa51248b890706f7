import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/storeHooks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsSyncHealthy } from '../../store/sync/syncSelectors';
import {
  BAR_FONT_SCALE_LIMIT,
  cornerRadius,
  FLOATING_SHADOW,
  space,
  TOAST_CLEARANCE,
  usePalette,
} from '../../theme';
import { Label } from '../ui/Label';

/** Counts down while several changes are sent. When sync is interrupted, the banner has the count. */
export function PendingChangesPill(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isSyncHealthy = useAppSelector(selectIsSyncHealthy);
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  const hasToast = useAppSelector(state => state.toast.current !== null);
  if (pendingCount < 2 || !isOnline || !isSyncHealthy) {
    return null;
  }
  const bottom = insets.bottom + (hasToast ? TOAST_CLEARANCE : space[20]);
  return (
    <View style={[styles.pill, { bottom, backgroundColor: palette.raisedBackground }]}>
      <ActivityIndicator color={palette.labelSecondary} />
      <Label variant="footnote" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {t('sendingChanges', { count: pendingCount })}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingHorizontal: space[12],
    paddingVertical: space[8],
    borderRadius: cornerRadius.pill,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
