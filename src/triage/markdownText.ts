import { Parser } from 'htmlparser2';
import MarkdownIt from 'markdown-it';
import { full as emojiPlugin } from 'markdown-it-emoji';

const SNIPPET_SOURCE_LENGTH = 1000;
const SNIPPET_LENGTH = 120;
const CODE_TAGS = ['code', 'pre'];
const NON_SNIPPET_TAGS = ['pre', 'blockquote', 'details', 'table', 'h1', 'h2', 'h3', 'h4'];

const markdownParser = new MarkdownIt({ html: true }).use(emojiPlugin, { shortcuts: {} });

export function extractTextOutsideCode(markdown: string): string {
  return extractText(markdown, CODE_TAGS);
}

/** The start of the author's own prose as one line, or null when `markdown` has none. */
export function createSnippet(markdown: string): string | null {
  const text = extractText(markdown.slice(0, SNIPPET_SOURCE_LENGTH), NON_SNIPPET_TAGS)
    .replace(/^\[[ x]\] /gim, '')
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(text).slice(0, SNIPPET_LENGTH).join('') || null;
}

function extractText(markdown: string, skippedTags: string[]): string {
  let text = '';
  let skippedDepth = 0;
  const htmlParser = new Parser({
    onopentagname(tagName) {
      skippedDepth += skippedTags.includes(tagName) ? 1 : 0;
      text += tagName === 'br' ? ' ' : '';
    },
    onclosetag(tagName) {
      if (skippedTags.includes(tagName)) {
        skippedDepth -= 1;
        text += ' ';
      }
    },
    ontext(content) {
      text += skippedDepth === 0 ? content : '';
    },
  });
  htmlParser.end(markdownParser.render(markdown));
  return text;
}
