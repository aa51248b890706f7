import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, getTint, usePalette } from '../../theme';
import { Icon, type IconAppearance } from './Icon';

export const ICON_TILE_SIZE = 36;

export function IconTile({ icon, color }: IconAppearance): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(palette, color) }]}>
      <Icon icon={icon} color={color} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: cornerRadius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
