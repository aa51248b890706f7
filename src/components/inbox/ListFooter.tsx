import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFirstSyncProgress } from '../../store/sync/syncSelectors';
import { space, TOAST_CLEARANCE } from '../../theme';
import { Label } from '../ui/Label';
import { ClearedItemsLink } from './ClearedItemsLink';
import { SyncProgressLine } from './SyncProgressLine';

export function ListFooter(): ReactElement {
  const { t } = useTranslation('inbox');
  const insets = useSafeAreaInsets();
  const isTruncated = useAppSelector(state => state.sync.isTruncated);
  const firstSyncProgress = useAppSelector(selectFirstSyncProgress);
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + TOAST_CLEARANCE }]}>
      {firstSyncProgress && <SyncProgressLine progress={firstSyncProgress} />}
      <ClearedItemsLink />
      {isTruncated && (
        <Label variant="footnote" color="labelSecondary" isCentered>
          {t('truncated')}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space[8], paddingTop: space[12] },
});
