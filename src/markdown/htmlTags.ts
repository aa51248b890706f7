import type { NodeType, TextFormat } from './nodes';

export const FORMAT_BY_TAG = new Map<string, TextFormat>([
  ['b', 'bold'],
  ['strong', 'bold'],
  ['dt', 'bold'],
  ['i', 'italic'],
  ['em', 'italic'],
  ['cite', 'italic'],
  ['var', 'italic'],
  ['s', 'strikethrough'],
  ['del', 'strikethrough'],
  ['strike', 'strikethrough'],
  ['ins', 'underline'],
  ['code', 'code'],
  ['samp', 'code'],
  ['tt', 'code'],
  ['kbd', 'keyboard'],
  ['small', 'small'],
  ['sub', 'small'],
  ['sup', 'small'],
]);

export const HEADING_BY_TAG = new Map<string, NodeType>([
  ['h1', 'heading1'],
  ['h2', 'heading2'],
  ['h3', 'heading3'],
  ['h4', 'heading3'],
  ['h5', 'heading3'],
  ['h6', 'heading3'],
]);

/** The elements that count toward `MAX_NESTING_DEPTH`. */
export const NESTING_TAGS = new Set(['blockquote', 'details', 'ol', 'table', 'ul']);

export const TABLE_SECTION_TAGS = new Set(['thead', 'tbody', 'tfoot']);

export const BLOCK_TAGS = new Set([
  ...NESTING_TAGS,
  ...TABLE_SECTION_TAGS,
  ...HEADING_BY_TAG.keys(),
  ...['caption', 'center', 'dd', 'div', 'dl', 'dt', 'figcaption', 'figure', 'hr', 'li', 'p'],
  ...['pre', 'section', 'summary', 'td', 'th', 'tr'],
]);

export const VOID_TAGS = new Set(['br', 'hr', 'img', 'input', 'source']);

export const SUPPORTED_TAGS = new Set([
  ...BLOCK_TAGS,
  ...FORMAT_BY_TAG.keys(),
  ...VOID_TAGS,
  ...['a', 'picture', 'span', 'video'],
]);
