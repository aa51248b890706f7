import { buildHtmlTree } from './buildHtmlTree';
import { convertToBlocks } from './convertHtml';
import { createNode, type MarkdownNode } from './nodes';
import { tokenizeMarkdown } from './tokenizeMarkdown';

/** Parses GitHub Flavored Markdown, with the HTML in it, into a `body` node. */
export function parseMarkdown(source: string): MarkdownNode {
  return createNode('body', convertToBlocks(buildHtmlTree(tokenizeMarkdown(source))));
}
