export type NodeType =
  | 'body'
  | 'heading1'
  | 'heading2'
  | 'heading3'
  | 'blockquote'
  | 'alert'
  | 'list'
  | 'listItem'
  | 'details'
  | 'summary'
  | 'table'
  | 'tableRow'
  | 'headerCell'
  | 'dataCell'
  | 'codeBlock'
  | 'thematicBreak'
  | 'imageRow'
  | 'image'
  | 'paragraph'
  | 'link'
  | 'text';

export type TextFormat =
  'bold' | 'italic' | 'strikethrough' | 'underline' | 'code' | 'keyboard' | 'small';

export type Alignment = 'left' | 'center' | 'right';

export const ALERT_KINDS = ['note', 'tip', 'important', 'warning', 'caution'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export interface ImageDescription {
  src: string;
  /** The variant that a `<picture>` offers for the dark theme. */
  darkSrc?: string;
  alt: string;
  width?: number;
  height?: number;
}

/** URLs are as written in the source; `resolveUrl` makes them absolute. */
export interface NodeAttributes {
  /** On `text`. */
  formats?: TextFormat[];
  /** On `link`, and on `text` and `image` inside a link. */
  href?: string;
  /** On `paragraph` and `imageRow`. */
  alignment?: Alignment;
  /** On `image`. */
  image?: ImageDescription;
  /** On `alert`. */
  alertKind?: AlertKind;
  /** On a `listItem` of an ordered list. */
  ordinal?: number;
  /** On a `listItem` that is a task. */
  isChecked?: boolean;
  /** On `details`. */
  isOpen?: boolean;
  /** On `codeBlock`, in lowercase. */
  language?: string;
  /** On cells: the minimum width in points at a font scale of 1. */
  width?: number;
}

/**
 * A node in the shape that react-native-markdown-display renders. Only a `paragraph` contains
 * `link` and `text` nodes, and it contains nothing else. The first child of `details` is a `summary`.
 */
export interface MarkdownNode {
  type: NodeType;
  key: string;
  content: string;
  attributes: NodeAttributes;
  children: MarkdownNode[];
}

/** Sets the key of each child to its index. */
export function createNode(
  type: NodeType,
  children: MarkdownNode[],
  attributes: NodeAttributes = {},
): MarkdownNode {
  children.forEach((child, index) => {
    child.key = String(index);
  });
  return { type, key: '', content: '', attributes, children };
}

export function createLeaf(
  type: NodeType,
  content: string,
  attributes: NodeAttributes = {},
): MarkdownNode {
  return { type, key: '', content, attributes, children: [] };
}
