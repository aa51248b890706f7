import type { Token } from 'markdown-it';
import type { HtmlNode } from './htmlTree';
import { HtmlTreeBuilder } from './HtmlTreeBuilder';
import { createHtmlReader } from './readHtml';

/**
 * Merges Markdown tokens and raw HTML into one tree, because a tag can open in one block and close
 * in another.
 */
export function buildHtmlTree(blockTokens: Token[]): HtmlNode[] {
  const builder = new HtmlTreeBuilder();
  const readHtml = createHtmlReader(builder);
  for (const blockToken of blockTokens) {
    for (const token of blockToken.children ?? [blockToken]) {
      if (token.type === 'html_block' || token.type === 'html_inline') {
        readHtml(token.content);
      } else {
        addToken(builder, token);
      }
    }
  }
  return builder.root.children;
}

function addToken(builder: HtmlTreeBuilder, token: Token): void {
  switch (token.type) {
    case 'text':
      return builder.addText(token.content);
    // In a GitHub comment, every line break is a hard break.
    case 'softbreak':
    case 'hardbreak':
      return builder.addStartTag('br');
    case 'code_inline':
      return addTextElement(builder, 'code', token.content);
    case 'code_block':
    case 'fence':
      return addTextElement(builder, 'pre', token.content, { lang: token.info });
    case 'image':
      return builder.addStartTag('img', { ...getAttributes(token), alt: getPlainText(token) });
    case 'footnote_ref':
      return addTextElement(builder, 'sup', `[${Number(token.meta?.id) + 1}]`);
    case 'footnote_block_open':
      builder.addStartTag('hr');
      return builder.addStartTag('ol');
    case 'footnote_open':
      return builder.addStartTag('li');
    default:
      return token.nesting < 0
        ? builder.addEndTag(token.tag)
        : builder.addStartTag(token.tag, getAttributes(token));
  }
}

function addTextElement(
  builder: HtmlTreeBuilder,
  tagName: string,
  text: string,
  attributes?: Record<string, string>,
): void {
  builder.addStartTag(tagName, attributes);
  builder.addText(text);
  builder.addEndTag(tagName);
}

function getAttributes({ attrs }: Token): Record<string, string> {
  return attrs ? Object.fromEntries(attrs.map(([name, value]) => [name, String(value)])) : {};
}

function getPlainText(token: Token): string {
  return token.children?.map(getPlainText).join('') ?? token.content;
}
