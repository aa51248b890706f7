import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, usePalette } from '../../theme';
import { Icon } from '../ui/Icon';
import { ICON_TILE_SIZE } from '../ui/IconTile';

const CIRCLE_SIZE = 24;

/** Takes the space of a row's icon tile, so that selecting does not move the text. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const palette = usePalette();
  const colorStyle = isSelected
    ? { backgroundColor: palette.buttonPrimary, borderColor: palette.buttonPrimary }
    : { borderColor: palette.labelSecondary };
  return (
    <View style={[styles.circle, colorStyle]}>
      {isSelected && <Icon icon={Check} color="labelOnFill" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    margin: (ICON_TILE_SIZE - CIRCLE_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: cornerRadius.pill,
  },
});
