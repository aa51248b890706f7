import type { StateBlock } from 'markdown-it';
import { SUPPORTED_TAGS } from './htmlTags';
import { MAX_NESTING_DEPTH } from './limits';

/** markdown-it counts two levels for each list: the list and its item. */
export const MAX_BLOCK_LEVEL = 2 * MAX_NESTING_DEPTH;

const CODE_INDENT = 4;
const PRE_END_TAG = '</pre>';
const DETAILS_TAGS = ['details', 'summary'];

/** Emits each line past `MAX_BLOCK_LEVEL` as a paragraph. markdown-it's own limit discards it. */
export function parseOverNestedLine(state: StateBlock, startLine: number): boolean {
  if (state.level <= MAX_BLOCK_LEVEL) {
    return false;
  }
  state.push('paragraph_open', 'p', 1);
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = getLineText(state, startLine);
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
  state.line = startLine + 1;
  return true;
}

/** Extends an HTML block that a blank line ended inside `<pre>`, so that the code stays literal. */
export function continuePreformattedHtml(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const htmlToken = state.tokens.at(-1);
  if (htmlToken?.type !== 'html_block' || !htmlToken.map || !endsInsidePre(htmlToken.content)) {
    return false;
  }
  const endTagOffset = state.src.indexOf(PRE_END_TAG, state.bMarks[startLine]);
  if (endTagOffset === -1 || endTagOffset > getLineEndOffset(state, endLine - 1)) {
    return false;
  }
  let lastLine = startLine;
  while (getLineEndOffset(state, lastLine) < endTagOffset) {
    lastLine += 1;
  }
  state.line = lastLine + 1;
  htmlToken.content += state.getLines(htmlToken.map[1], state.line, state.blkIndent, true);
  htmlToken.map[1] = state.line;
  return true;
}

/** Parses HTML that is indented for readability, which CommonMark would treat as a code block. */
export function parseIndentedHtml(state: StateBlock, startLine: number, endLine: number): boolean {
  if (!hasCodeIndent(state, startLine) || !isHtmlRun(state, startLine, endLine)) {
    return false;
  }
  const outerIndent = state.blkIndent;
  state.blkIndent = getIndent(state, startLine);
  state.md.block.tokenize(state, startLine, endLine);
  state.blkIndent = outerIndent;
  return true;
}

/** Whether the indented lines from `startLine` start with a details tag or continue an HTML block. */
function isHtmlRun(state: StateBlock, startLine: number, endLine: number): boolean {
  const firstTagName = getLeadingTagName(state, startLine);
  if (DETAILS_TAGS.includes(firstTagName)) {
    return true;
  }
  const previousToken = state.tokens.at(-1);
  if (previousToken?.type !== 'html_block' || previousToken.content.startsWith('<!--')) {
    return false;
  }
  if (SUPPORTED_TAGS.has(firstTagName) || getLineText(state, startLine).startsWith('<!--')) {
    return true;
  }
  for (let line = startLine; line < endLine; line += 1) {
    if (!state.isEmpty(line) && !hasCodeIndent(state, line)) {
      break;
    }
    if (DETAILS_TAGS.includes(getLeadingTagName(state, line))) {
      return true;
    }
  }
  return false;
}

function endsInsidePre(html: string): boolean {
  const startTagOffset = Math.max(html.lastIndexOf('<pre>'), html.lastIndexOf('<pre '));
  return startTagOffset > html.lastIndexOf(PRE_END_TAG) && !html.startsWith('<!--');
}

function getLineEndOffset(state: StateBlock, line: number): number {
  return state.eMarks[line] ?? state.src.length;
}

function getLeadingTagName(state: StateBlock, line: number): string {
  return /^<\/?([\w-]+)/.exec(getLineText(state, line))?.[1]?.toLowerCase() ?? '';
}

function hasCodeIndent(state: StateBlock, line: number): boolean {
  return getIndent(state, line) - state.blkIndent >= CODE_INDENT;
}

function getIndent(state: StateBlock, line: number): number {
  return state.sCount[line] ?? 0;
}

function getLineText(state: StateBlock, line: number): string {
  return state.getLines(line, line + 1, state.blkIndent, false).trim();
}
