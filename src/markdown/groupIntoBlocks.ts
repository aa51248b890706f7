import { groupConsecutive } from './groupConsecutive';
import { MAX_TEXT_LINE_COUNT } from './limits';
import { createNode, type Alignment, type MarkdownNode } from './nodes';

/** The content of the `text` node that stands for `<br>`. */
export const LINE_BREAK = '\n';

/** Wraps each run of `text` and `image` nodes in blocks. Blocks in `nodes` pass through. */
export function groupIntoBlocks(nodes: MarkdownNode[], alignment?: Alignment): MarkdownNode[] {
  if (nodes.every(isText)) {
    return wrapInParagraphs(nodes, alignment);
  }
  return groupConsecutive(nodes, node => isText(node) || isImage(node)).flatMap(
    ({ key: isInline, items }) => (isInline ? wrapInlineNodes(items, alignment) : items),
  );
}

/** A native Text cannot contain an image, so a line with images is a row of images and paragraphs. */
function wrapInlineNodes(nodes: MarkdownNode[], alignment?: Alignment): MarkdownNode[] {
  if (!nodes.some(isImage)) {
    return wrapInParagraphs(nodes, alignment);
  }
  return groupConsecutive(nodes, node => node.content === LINE_BREAK).flatMap(({ items: line }) => {
    const children = groupConsecutive(line, isImage).flatMap(({ key: areImages, items }) =>
      areImages ? items : wrapInParagraphs(items, alignment),
    );
    return line.some(isImage) ? [createNode('imageRow', children, { alignment })] : children;
  });
}

function wrapInParagraphs(textNodes: MarkdownNode[], alignment?: Alignment): MarkdownNode[] {
  if (textNodes.length <= MAX_TEXT_LINE_COUNT) {
    return wrapInParagraph(textNodes, alignment);
  }
  let lineIndex = 0;
  return groupConsecutive(textNodes, node => {
    lineIndex += node.content === LINE_BREAK ? 1 : 0;
    return Math.floor(lineIndex / MAX_TEXT_LINE_COUNT);
  }).flatMap(({ items }) => wrapInParagraph(items, alignment));
}

/** Returns no paragraph when `textNodes` is only whitespace. */
function wrapInParagraph(textNodes: MarkdownNode[], alignment?: Alignment): MarkdownNode[] {
  const children = collapseWhitespace(textNodes);
  return children.length > 0 ? [createNode('paragraph', wrapInLinks(children), { alignment })] : [];
}

function wrapInLinks(textNodes: MarkdownNode[]): MarkdownNode[] {
  if (!textNodes.some(getHref)) {
    return textNodes;
  }
  return groupConsecutive(textNodes, getHref).flatMap(({ key: href, items }) =>
    href ? createNode('link', items, { href }) : items,
  );
}

/** Removes the whitespace that a browser would not show: repeated, after a break, and at both ends. */
function collapseWhitespace(textNodes: MarkdownNode[]): MarkdownNode[] {
  const keptNodes: MarkdownNode[] = [];
  let previousContent = '';
  for (const node of textNodes) {
    if (previousContent === '') {
      node.content = node.content.trimStart();
    } else if (previousContent === LINE_BREAK || previousContent.endsWith(' ')) {
      node.content = node.content.startsWith(' ') ? node.content.slice(1) : node.content;
    }
    if (node.content !== '') {
      keptNodes.push(node);
      previousContent = node.content;
    }
  }
  for (let lastNode = keptNodes.pop(); lastNode; lastNode = keptNodes.pop()) {
    lastNode.content = lastNode.content.trimEnd();
    if (lastNode.content !== '') {
      return [...keptNodes, lastNode];
    }
  }
  return [];
}

function isText(node: MarkdownNode): boolean {
  return node.type === 'text';
}

function isImage(node: MarkdownNode): boolean {
  return node.type === 'image';
}

function getHref(node: MarkdownNode): string | undefined {
  return node.attributes.href;
}
