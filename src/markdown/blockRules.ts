import type { StateBlock } from 'markdown-it';
import { SUPPORTED_TAGS } from './htmlTags';
import { MAX_NESTING_DEPTH } from './limits';

/** markdown-it counts two levels for each list: the list and its item. */
export const MAX_BLOCK_LEVEL = 2 * MAX_NESTING_DEPTH;

const CODE_INDENT = 4;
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
