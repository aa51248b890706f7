import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CELL_PADDING } from '../../markdown/estimateCellWidth';
import { cornerRadius, space, usePalette } from '../../theme';
import { Hairline } from '../ui/Hairline';
import { Icon } from '../ui/Icon';
import { getPanelBackground } from './getPanelBackground';
import { HorizontalScroll } from './HorizontalScroll';

/** A table can be cut off exactly between two columns, so an arrow shows that it scrolls. */
export function Table({ rows }: { rows: ReactNode[] }): ReactElement {
  const palette = usePalette();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHiddenContent = contentWidth - viewportWidth > CELL_PADDING;
  return (
    <View style={[styles.table, { borderColor: palette.separator }]}>
      <HorizontalScroll
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
      >
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </HorizontalScroll>
      {hasHiddenContent && !isScrolled && (
        <View
          testID="table-scroll-hint"
          style={[styles.scrollHint, { backgroundColor: getPanelBackground(palette) }]}
        >
          <Icon icon={ChevronsRight} size={16} />
        </View>
      )}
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
  scrollHint: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: space[4],
    paddingVertical: space[8],
    pointerEvents: 'none',
  },
  cell: {
    justifyContent: 'center',
    gap: space[4],
    paddingHorizontal: CELL_PADDING,
    paddingVertical: space[8],
  },
});
