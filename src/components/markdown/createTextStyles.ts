import type { TextStyle } from 'react-native';
import type { NodeType, TextFormat } from '../../markdown/nodes';
import { getTint, MONOSPACE_FONT, typography, type Palette } from '../../theme';

export const PROSE_LINE_HEIGHT = 22;

/**
 * A node type's style applies to every paragraph inside it. A format's style applies to nested
 * Text, so it sets only what differs from the paragraph.
 */
export function createTextStyles(
  palette: Palette,
): Partial<Record<NodeType | TextFormat, TextStyle>> {
  const monospace = { fontFamily: MONOSPACE_FONT, fontSize: typography.code.fontSize };
  return {
    body: { ...typography.body, lineHeight: PROSE_LINE_HEIGHT, color: palette.labelPrimary },
    heading1: typography.title,
    heading2: typography.headline,
    heading3: { fontWeight: '700' },
    blockquote: { color: palette.labelSecondary },
    summary: { fontWeight: '500' },
    table: typography.footnote,
    headerCell: { fontWeight: '600' },
    link: { color: palette.blue },
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    strikethrough: { textDecorationLine: 'line-through' },
    underline: { textDecorationLine: 'underline' },
    code: { ...monospace, color: palette.green },
    keyboard: { ...monospace, backgroundColor: getTint(palette, 'labelSecondary') },
    small: { fontSize: typography.footnote.fontSize },
  };
}
