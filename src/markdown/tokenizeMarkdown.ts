import MarkdownIt, { type StateCore, type Token } from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';
import {
  continuePreformattedHtml,
  MAX_BLOCK_LEVEL,
  parseIndentedHtml,
  parseOverNestedLine,
} from './blockRules';
import { removeMultilineComments } from './removeMultilineComments';

/** Matches every character that can start inline syntax. */
const INLINE_SYNTAX = /[\n&*:<[\\_`~]/;

const parser = new MarkdownIt({
  html: true,
  linkify: true,
  // A list that opens at MAX_BLOCK_LEVEL puts its content two levels deeper.
  maxNesting: MAX_BLOCK_LEVEL + 3,
})
  .use(footnotePlugin)
  // GitHub has no `^[inline footnotes]`.
  .disable('footnote_inline');

parser.block.ruler.before('table', 'over_nested_line', parseOverNestedLine);
parser.block.ruler.before('table', 'preformatted_html', continuePreformattedHtml);
parser.block.ruler.before('code', 'indented_html', parseIndentedHtml);
parser.core.ruler.at('inline', parseInlineTokens);
// The inline rule links URLs. This slower pass adds only email addresses, which `convertText` links.
parser.core.ruler.disable('linkify');
// A rejected link would show its source. The scheme is checked when a link is opened.
parser.validateLink = () => true;
// `resolveUrl` encodes the few URLs that are used.
parser.normalizeLink = url => url;
parser.normalizeLinkText = url => url;

export function tokenizeMarkdown(source: string): Token[] {
  return parser.parse(removeMultilineComments(source.replaceAll('\r\n', '\n'), parser), {});
}

/** Skips the inline parser, whose setup is costly, for plain text such as most table cells. */
function parseInlineTokens(state: StateCore): void {
  for (const token of state.tokens.filter(({ type }) => type === 'inline')) {
    token.children = [];
    if (INLINE_SYNTAX.test(token.content)) {
      state.md.inline.parse(token.content, state.md, state.env, token.children);
    } else {
      const textToken = new state.Token('text', '', 0);
      textToken.content = token.content;
      token.children.push(textToken);
    }
  }
}
