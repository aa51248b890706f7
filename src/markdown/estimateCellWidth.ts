import { clamp, sumBy } from 'es-toolkit';
import { LINE_BREAK } from './groupIntoBlocks';
import type { MarkdownNode } from './nodes';

export const CELL_PADDING = 10;

const CHARACTER_WIDTH = 8;
/** Covers short words of wide letters, which exceed the average `CHARACTER_WIDTH`. */
const TEXT_WIDTH_MARGIN = 6;
const UNSIZED_IMAGE_WIDTH = 124;
const MIN_IMAGE_WIDTH = 48;
/** Two screenshots fit side by side on a phone of average width. */
const MAX_IMAGE_WIDTH = 136;
const MAX_CONTENT_WIDTH = 200;

/** Flexbox has no table layout, so columns are sized in points from an estimate of their content. */
export function estimateCellWidth(cell: MarkdownNode): number {
  return Math.min(estimateWidestBlock(cell.children), MAX_CONTENT_WIDTH) + 2 * CELL_PADDING;
}

function estimateWidestBlock(blocks: MarkdownNode[]): number {
  return blocks.reduce((width, block) => Math.max(width, estimateBlockWidth(block)), 0);
}

function estimateBlockWidth(block: MarkdownNode): number {
  switch (block.type) {
    case 'paragraph':
      return getLongestLineLength(block) * CHARACTER_WIDTH + TEXT_WIDTH_MARGIN;
    case 'imageRow':
      return sumBy(block.children, estimateBlockWidth);
    case 'image':
      return clamp(
        block.attributes.image?.width ?? UNSIZED_IMAGE_WIDTH,
        MIN_IMAGE_WIDTH,
        MAX_IMAGE_WIDTH,
      );
    default:
      return MAX_CONTENT_WIDTH;
  }
}

function getLongestLineLength(paragraph: MarkdownNode): number {
  return getText(paragraph)
    .split(LINE_BREAK)
    .reduce((length, line) => Math.max(length, line.length), 0);
}

function getText(node: MarkdownNode): string {
  return node.type === 'text' ? node.content : node.children.map(getText).join('');
}
