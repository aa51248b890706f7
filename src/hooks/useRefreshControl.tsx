import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme';

/** The `refreshControl` of a list, in the app's palette. */
export function useRefreshControl(
  isRefreshing: boolean,
  onRefresh: () => void,
): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={palette.labelSecondary}
      colors={[palette.green]}
      progressBackgroundColor={palette.raisedBackground}
    />
  );
}
