import { convertToBlocks } from './convertHtml';
import { parseHtml } from './htmlTree';
import { createNode, type MarkdownNode } from './nodes';
import { renderHtml } from './renderHtml';

/** Parses GitHub Flavored Markdown, with the HTML in it, into a `body` node. */
export function parseMarkdown(source: string): MarkdownNode {
  return createNode('body', convertToBlocks(parseHtml(renderHtml(source))));
}
