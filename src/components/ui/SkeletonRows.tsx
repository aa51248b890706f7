import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, space, usePalette } from '../../theme';
import { ICON_TILE_SIZE } from './IconTile';
import { InsetCard } from './InsetCard';

const LINE_WIDTHS = ['45%', '90%', '60%'] as const;

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const fillStyle = { backgroundColor: usePalette().separator };
  return (
    <InsetCard>
      {range(rowCount).map(rowIndex => (
        <View key={rowIndex} style={[styles.row, { opacity: 1 - rowIndex / (rowCount + 1) }]}>
          <View style={[styles.tile, fillStyle]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, fillStyle, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space[12], padding: 14 },
  tile: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE, borderRadius: cornerRadius.control },
  lines: { flex: 1, gap: 10 },
  line: { height: 11, borderRadius: cornerRadius.pill },
});
