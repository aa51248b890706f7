import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import type { MarkdownNode, NodeType } from '../../markdown/nodes';
import { space } from '../../theme';
import { Hairline } from '../ui/Hairline';
import { CodePanel } from './CodePanel';
import { DetailsSection } from './DetailsSection';
import { EmbeddedImage } from './EmbeddedImage';
import { InlineLink } from './InlineLink';
import { ListItem } from './ListItem';
import { Quote } from './Quote';
import { Table, TableCell } from './Table';

/** A render rule of react-native-markdown-display. `ancestors` starts with the parent. */
type NodeRenderer = (
  node: Pick<MarkdownNode, 'key' | 'content' | 'attributes'>,
  children: ReactNode[],
  ancestors: { type: string }[],
  textStyles: Record<string, TextStyle>,
) => ReactNode;

const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

const styles = StyleSheet.create({
  body: { gap: space[8] },
  laterHeading: { marginTop: space[8] },
  list: { gap: space[4] },
  thematicBreak: { paddingVertical: space[4] },
  tableRow: { flexDirection: 'row' },
  imageRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[4] },
  paragraph: { maxWidth: '100%' },
});

function createViewRenderer(style: ViewStyle): NodeRenderer {
  return ({ key }, children) => (
    <View key={key} style={style}>
      {children}
    </View>
  );
}

const renderHeading: NodeRenderer = ({ key }, children) => (
  <View key={key} style={key !== '0' && styles.laterHeading}>
    {children}
  </View>
);

const renderQuote: NodeRenderer = ({ key, attributes }, children) => (
  <Quote key={key} alertKind={attributes.alertKind}>
    {children}
  </Quote>
);

const renderParagraph: NodeRenderer = ({ key, attributes }, children, ancestors, textStyles) => (
  <Text
    key={key}
    role={ancestors[0]?.type.startsWith('heading') ? 'heading' : undefined}
    // On Android, selectable text consumes the taps that are meant for the button around it.
    selectable={!ancestors.some(ancestor => ancestor.type === 'summary')}
    style={[
      styles.paragraph,
      ancestors.map(ancestor => textStyles[ancestor.type]).reverse(),
      { textAlign: attributes.alignment },
    ]}
  >
    {children}
  </Text>
);

const renderText: NodeRenderer = (node, _children, _ancestors, textStyles) => {
  const { formats = [], href } = node.attributes;
  if (formats.length === 0) {
    return node.content;
  }
  return (
    <Text
      key={node.key}
      style={[formats.map(format => textStyles[format]), href !== undefined && textStyles.link]}
    >
      {node.content}
    </Text>
  );
};

export const NODE_RENDERERS: Record<NodeType, NodeRenderer> = {
  body: (_node, children) => (
    <View testID="markdown-body" style={styles.body}>
      {children}
    </View>
  ),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  blockquote: renderQuote,
  alert: renderQuote,
  list: createViewRenderer(styles.list),
  listItem: ({ key, attributes }, children) => (
    <ListItem key={key} ordinal={attributes.ordinal} isChecked={attributes.isChecked}>
      {children}
    </ListItem>
  ),
  details: ({ key, attributes }, [summary, ...content]) => (
    <DetailsSection key={key} summary={summary} isInitiallyExpanded={attributes.isOpen ?? false}>
      {content}
    </DetailsSection>
  ),
  summary: (_node, children) => (children.length > 0 ? children : null),
  table: ({ key }, children) => <Table key={key} rows={children} />,
  tableRow: createViewRenderer(styles.tableRow),
  headerCell: ({ key, attributes }, children) => (
    <TableCell key={key} width={attributes.width} isHeader>
      {children}
    </TableCell>
  ),
  dataCell: ({ key, attributes }, children) => (
    <TableCell key={key} width={attributes.width}>
      {children}
    </TableCell>
  ),
  codeBlock: ({ key, content, attributes }) => (
    <CodePanel key={key} code={content} language={attributes.language ?? ''} />
  ),
  thematicBreak: ({ key }) => (
    <View key={key} style={styles.thematicBreak}>
      <Hairline />
    </View>
  ),
  imageRow: ({ key, attributes: { alignment = 'left' } }, children) => (
    <View key={key} style={[styles.imageRow, { justifyContent: JUSTIFICATIONS[alignment] }]}>
      {children}
    </View>
  ),
  image: ({ key, attributes: { image, href } }) =>
    image && <EmbeddedImage key={key} image={image} href={href} />,
  paragraph: renderParagraph,
  link: ({ key, attributes }, children) => (
    <InlineLink key={key} href={attributes.href ?? ''}>
      {children}
    </InlineLink>
  ),
  text: renderText,
};
