import MarkdownIt from 'markdown-it';
import { buildHtmlTree } from './buildHtmlTree';
import type { HtmlNode } from './htmlTree';

const inlineParser = new MarkdownIt('zero').enable(['backticks', 'emphasis', 'link']);

// A code span, a link, or bold text that starts with a word.
const MARKDOWN_SYNTAX = /`|\]\(http|(?:^|\s)\*\*[^\s/.*]/;

/**
 * Parses the Markdown in a child of `<summary>`, which CommonMark leaves as raw text. Text without
 * unambiguous syntax stays literal, because bots put globs and paths such as `__init__.py` there.
 */
export function parseSummaryMarkdown(node: HtmlNode): HtmlNode[] {
  return typeof node === 'string' && MARKDOWN_SYNTAX.test(node)
    ? buildHtmlTree(inlineParser.parseInline(node, {}))
    : [node];
}
