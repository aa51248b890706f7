import { noop } from 'es-toolkit';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';
import type { HtmlNode } from './htmlTree';
import { HtmlTreeBuilder } from './HtmlTreeBuilder';

export function parseHtml(html: string): HtmlNode[] {
  const builder = new HtmlTreeBuilder();
  createHtmlReader(builder)(html);
  return builder.root.children;
}

/**
 * Returns a function that passes the tags and text of an HTML fragment to `builder`, and drops its
 * comments. htmlparser2's Parser would discard an end tag whose start tag is in an earlier fragment,
 * so this uses its Tokenizer.
 */
export function createHtmlReader(builder: HtmlTreeBuilder): (fragment: string) => void {
  let html = '';
  let tagName = '';
  let attributeName = '';
  let attributes: Record<string, string> = {};
  const readName = (start: number, end: number): string => html.slice(start, end).toLowerCase();

  const callbacks: TokenizerCallbacks = {
    onopentagname(start, end) {
      tagName = readName(start, end);
      attributes = {};
    },
    onattribname(start, end) {
      attributeName = readName(start, end);
      attributes[attributeName] = '';
    },
    onattribdata(start, end) {
      attributes[attributeName] += html.slice(start, end);
    },
    onattribentity(codePoint) {
      attributes[attributeName] += String.fromCodePoint(codePoint);
    },
    onopentagend: () => builder.addStartTag(tagName, attributes),
    onselfclosingtag: () => builder.addStartTag(tagName, attributes),
    onclosetag(start, end) {
      const endTagName = readName(start, end);
      // The HTML standard reads `</br>` as `<br>`.
      return endTagName === 'br' ? builder.addStartTag('br') : builder.addEndTag(endTagName);
    },
    ontext: (start, end) => builder.addText(html.slice(start, end)),
    ontextentity: codePoint => builder.addText(String.fromCodePoint(codePoint)),
    // Turns off raw text, in which the tags after a `<title>` or `<script>` would be shown.
    isInForeignContext: () => true,
    onattribend: noop,
    oncdata: noop,
    oncomment: noop,
    ondeclaration: noop,
    onprocessinginstruction: noop,
    onend: noop,
  };
  const tokenizer = new Tokenizer({}, callbacks);

  return fragment => {
    html = fragment;
    tokenizer.reset();
    tokenizer.write(fragment);
    tokenizer.end();
  };
}
