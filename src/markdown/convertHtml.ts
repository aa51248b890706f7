import { applyDarkSource, convertImage } from './convertImage';
import { convertTable } from './convertTable';
import { convertText } from './convertText';
import { groupIntoBlocks, LINE_BREAK } from './groupIntoBlocks';
import { BLOCK_TAGS, FORMAT_BY_TAG, HEADING_BY_TAG } from './htmlTags';
import {
  findChildren,
  getTextContent,
  isElement,
  type HtmlElement,
  type HtmlNode,
} from './htmlTree';
import { extractAlertKind, extractCheckedState } from './leadingMarkers';
import { createLeaf, createNode, type MarkdownNode, type NodeAttributes } from './nodes';
import { parseSummaryMarkdown } from './parseSummaryMarkdown';

const ALIGNMENTS = ['left', 'center', 'right'] as const;
const LANGUAGE_CLASS_PREFIX = 'language-';

/** What an element passes to its descendants, so that an inline element can contain blocks. */
type InheritedAttributes = Pick<NodeAttributes, 'formats' | 'href' | 'alignment'>;

export function convertToBlocks(
  nodes: HtmlNode[],
  inherited: InheritedAttributes = {},
): MarkdownNode[] {
  return groupIntoBlocks(convertNodes(nodes, inherited), inherited.alignment);
}

/** The result mixes blocks with `text` and `image` nodes. */
function convertNodes(nodes: HtmlNode[], inherited: InheritedAttributes): MarkdownNode[] {
  return nodes.flatMap(node =>
    typeof node === 'string'
      ? convertText(node, inherited)
      : convertElement(node, extendInherited(inherited, node)),
  );
}

function extendInherited(
  inherited: InheritedAttributes,
  element: HtmlElement,
): InheritedAttributes {
  const { formats = [], href, alignment } = inherited;
  const { tagName, attributes, hasEndTag } = element;
  const format = hasEndTag ? FORMAT_BY_TAG.get(tagName) : undefined;
  const ownHref = tagName === 'a' && hasEndTag ? attributes.href?.trim() : undefined;
  // markdown-it states the alignment of a column as a style.
  const ownAlignment =
    attributes.align?.toLowerCase() ?? attributes.style?.replace('text-align:', '');
  return {
    formats: format ? [...formats, format] : formats,
    // A fragment refers to a position on GitHub's page, which has no equivalent here.
    href: ownHref && !ownHref.startsWith('#') ? ownHref : href,
    alignment: ownAlignment ? ALIGNMENTS.find(name => name === ownAlignment) : alignment,
  };
}

function convertElement(element: HtmlElement, inherited: InheritedAttributes): MarkdownNode[] {
  const { tagName, attributes, children, hasEndTag } = element;
  switch (tagName) {
    case 'br':
      return [createLeaf('text', LINE_BREAK)];
    case 'hr':
      return [createLeaf('thematicBreak', '')];
    case 'img':
      return convertImage(element, inherited.href);
    case 'picture':
      return applyDarkSource(element, convertNodes(children, inherited));
    case 'video':
      return [
        createLeaf('text', attributes.src ?? '', { href: attributes.src }),
        ...convertNodes(children, inherited),
      ];
    case 'pre':
      return hasEndTag ? [convertCodeBlock(element)] : convertNodes(children, inherited);
    case 'blockquote':
      return [convertBlockquote(element, inherited)];
    case 'ol':
    case 'ul':
      return [convertList(element, { ...inherited, alignment: undefined })];
    case 'details':
      return convertDetails(element, { ...inherited, alignment: undefined });
    case 'table':
      return convertTable(element, convertToBlocks);
  }
  const headingType = HEADING_BY_TAG.get(tagName);
  if (headingType && hasEndTag) {
    return [createNode(headingType, convertToBlocks(children, inherited))];
  }
  return BLOCK_TAGS.has(tagName)
    ? convertToBlocks(children, inherited)
    : convertNodes(children, inherited);
}

function convertCodeBlock(pre: HtmlElement): MarkdownNode {
  const className = findChildren(pre, 'code')[0]?.attributes.class;
  const infoString = className?.startsWith(LANGUAGE_CLASS_PREFIX)
    ? className.slice(LANGUAGE_CLASS_PREFIX.length)
    : pre.attributes.lang;
  const language = infoString?.trim().toLowerCase().split(/[\s,]/)[0];
  const code = getTextContent(pre).replace(/^\n+/, '').trimEnd();
  return createLeaf('codeBlock', code, { language });
}

function convertBlockquote(blockquote: HtmlElement, inherited: InheritedAttributes): MarkdownNode {
  const alertKind = extractAlertKind(blockquote);
  const blocks = convertToBlocks(blockquote.children, inherited);
  return createNode(alertKind ? 'alert' : 'blockquote', blocks, { alertKind });
}

function convertList(list: HtmlElement, inherited: InheritedAttributes): MarkdownNode {
  const start = parseInt(list.attributes.start ?? '', 10);
  let nextOrdinal = Number.isNaN(start) ? 1 : start;
  const items = list.children.flatMap(child => {
    if (!isElement(child, 'li')) {
      return convertNodes([child], inherited);
    }
    const isChecked = extractCheckedState(child);
    const ordinal = list.tagName === 'ol' ? nextOrdinal++ : undefined;
    return createNode('listItem', convertToBlocks(child.children, inherited), {
      isChecked,
      ordinal,
    });
  });
  return createNode('list', groupIntoBlocks(items));
}

function convertDetails(details: HtmlElement, inherited: InheritedAttributes): MarkdownNode[] {
  const [summary] = findChildren(details, 'summary');
  const blocks = convertToBlocks(
    details.children.filter(child => child !== summary),
    inherited,
  );
  // A lone `<details>` in prose must not hide the remainder of the body.
  if (!summary && !details.hasEndTag) {
    return blocks;
  }
  const summaryNodes = summary?.children.flatMap(parseSummaryMarkdown) ?? [];
  // Bots wrap the content in a quote to indent it, and the expanded content is already indented.
  const content =
    blocks.length === 1 && blocks[0]?.type === 'blockquote' ? blocks[0].children : blocks;
  const children = [createNode('summary', convertToBlocks(summaryNodes, inherited)), ...content];
  return [createNode('details', children, { isOpen: 'open' in details.attributes })];
}
