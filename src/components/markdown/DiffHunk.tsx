import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { parseDiffHunk, removeCommonIndent } from '../../markdown/diffLines';
import { space, usePalette } from '../../theme';
import { CodeLines } from './CodeLines';
import { HorizontalScroll } from './HorizontalScroll';

const VISIBLE_LINE_COUNT = 4;
const SIGN_BY_LINE_KIND = { added: '+', removed: '-', context: ' ' };

/** The end of a review comment's `diff_hunk`, whose last line is the one that the comment is on. */
export function DiffHunk({ hunk }: { hunk: string }): ReactElement | null {
  const palette = usePalette();
  const lines = useMemo(
    () => removeCommonIndent(parseDiffHunk(hunk).slice(-VISIBLE_LINE_COUNT)),
    [hunk],
  );
  if (lines.length === 0) {
    return null;
  }
  const digitCount = Math.max(...lines.map(line => String(line.lineNumber).length));
  // The key resets the scroll offset when a list recycles the row.
  return (
    <HorizontalScroll key={hunk} contentStyle={styles.content}>
      {lines.map(({ kind, lineNumber, text }, index) => (
        <CodeLines key={index} kind={kind}>
          <Text style={{ color: palette.labelSecondary }}>
            {String(lineNumber).padStart(digitCount)}
          </Text>
          {` ${SIGN_BY_LINE_KIND[kind]} ${text}`}
        </CodeLines>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space[4] },
});
