import MarkdownIt, { type RendererRule } from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';
import { MAX_BLOCK_LEVEL, parseIndentedHtml, parseOverNestedLine } from './blockRules';
import { removeMultilineComments } from './removeMultilineComments';
import { removeUnsupportedTags } from './removeUnsupportedTags';

const renderRawHtml: RendererRule = (tokens, index) =>
  removeUnsupportedTags(tokens[index]?.content ?? '');

const parser = new MarkdownIt({
  html: true,
  breaks: true,
  linkify: true,
  // A list that opens at MAX_BLOCK_LEVEL puts its content two levels deeper.
  maxNesting: MAX_BLOCK_LEVEL + 3,
})
  .use(footnotePlugin)
  // GitHub has no `^[inline footnotes]`.
  .disable('footnote_inline');

parser.block.ruler.before('table', 'over_nested_line', parseOverNestedLine);
parser.block.ruler.before('code', 'indented_html', parseIndentedHtml);
parser.renderer.rules.html_block = renderRawHtml;
parser.renderer.rules.html_inline = renderRawHtml;
parser.renderer.rules.footnote_anchor = () => '';
parser.renderer.rules.footnote_caption = (tokens, index) =>
  `[${Number(tokens[index]?.meta?.id) + 1}]`;
// A rejected link would show its source. The scheme is checked when a link is opened.
parser.validateLink = () => true;

/** Renders the Markdown of a GitHub comment, in which every line break is a hard break. */
export function renderHtml(source: string): string {
  return parser.render(removeMultilineComments(source.replaceAll('\r\n', '\n'), parser));
}
