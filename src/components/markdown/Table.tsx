import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CELL_PADDING } from '../../markdown/estimateCellWidth';
import { cornerRadius, space, usePalette } from '../../theme';
import { Hairline } from '../ui/Hairline';
import { getPanelBackground } from './getPanelBackground';
import { HorizontalScroll } from './HorizontalScroll';

export function Table({ rows }: { rows: ReactNode[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.table, { borderColor: palette.separator }]}>
      <HorizontalScroll>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </HorizontalScroll>
    </View>
  );
}

interface TableCellProps {
  /** The minimum width at a font scale of 1. Spare width is shared in proportion to it. */
  width?: number;
  isHeader?: boolean;
  children: ReactNode;
}

export function TableCell({ width = 0, isHeader, children }: TableCellProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.cell,
        { width: width * fontScale, flexGrow: width },
        isHeader && { backgroundColor: getPanelBackground(palette) },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: cornerRadius.control, overflow: 'hidden' },
  cell: {
    justifyContent: 'center',
    gap: space[4],
    paddingHorizontal: CELL_PADDING,
    paddingVertical: space[8],
  },
});
