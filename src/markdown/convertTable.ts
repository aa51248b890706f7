import { clamp } from 'es-toolkit';
import { estimateCellWidth } from './estimateCellWidth';
import { TABLE_SECTION_TAGS } from './htmlTags';
import { findChildren, isElement, type HtmlElement, type HtmlNode } from './htmlTree';
import { createNode, type MarkdownNode } from './nodes';

const MAX_SPAN = 50;

type BlockConverter = (nodes: HtmlNode[]) => MarkdownNode[];

interface Cell {
  node: MarkdownNode;
  startColumn: number;
  /** Exclusive. */
  endColumn: number;
}

/** Content outside any cell, such as a caption, precedes the table. */
export function convertTable(table: HtmlElement, convertBlocks: BlockConverter): MarkdownNode[] {
  const children = table.children.flatMap(child =>
    isElement(child, ...TABLE_SECTION_TAGS) ? child.children : [child],
  );
  const strayNodes = children.flatMap(child =>
    isElement(child, 'tr') ? child.children.filter(node => !isElement(node, 'td', 'th')) : [child],
  );
  const cellElements = children
    .filter(child => isElement(child, 'tr'))
    .map(row => findChildren(row, 'td', 'th'));
  // Markdown requires a header row, so a table without headings has an empty one.
  const rows = positionCells(cellElements, convertBlocks).filter(cells =>
    cells.some(cell => cell.node.children.length > 0),
  );
  const columnOffsets = getColumnOffsets(rows.flat());
  const rowNodes = rows.map(cells => createRow(cells, columnOffsets));
  const tableNodes = rowNodes.length > 0 ? [createNode('table', rowNodes)] : [];
  return [...convertBlocks(strayNodes), ...tableNodes];
}

function positionCells(rows: HtmlElement[][], convertBlocks: BlockConverter): Cell[][] {
  // For each column, the first row that no earlier cell spans.
  const freeRowIndexes: number[] = [];
  return rows.map((elements, rowIndex) => {
    let column = 0;
    return elements.map(element => {
      while ((freeRowIndexes[column] ?? 0) > rowIndex) {
        column += 1;
      }
      const startColumn = column;
      const endColumn = startColumn + parseSpan(element.attributes.colspan);
      const freeRowIndex = rowIndex + parseSpan(element.attributes.rowspan);
      for (; column < endColumn; column += 1) {
        freeRowIndexes[column] = freeRowIndex;
      }
      const type = element.tagName === 'th' ? 'headerCell' : 'dataCell';
      return { node: createNode(type, convertBlocks([element])), startColumn, endColumn };
    });
  });
}

function parseSpan(span: string | undefined): number {
  return span ? clamp(parseInt(span, 10) || 1, 1, MAX_SPAN) : 1;
}

/** The offset of each column's left edge, followed by the width of the table. */
function getColumnOffsets(cells: Cell[]): number[] {
  const widths: number[] = [];
  for (const { node, startColumn, endColumn } of cells) {
    const widthPerColumn = Math.ceil(estimateCellWidth(node) / (endColumn - startColumn));
    for (let column = startColumn; column < endColumn; column += 1) {
      widths[column] = Math.max(widths[column] ?? 0, widthPerColumn);
    }
  }
  let offset = 0;
  return [0, ...Array.from(widths, (width = 0) => (offset += width))];
}

/** Empty cells fill the columns that `cells` does not cover, so all rows have the same width. */
function createRow(cells: Cell[], columnOffsets: number[]): MarkdownNode {
  const cellNodes: MarkdownNode[] = [];
  let column = 0;
  function appendCell(endColumn: number, node?: MarkdownNode): void {
    if (endColumn > column) {
      const width = (columnOffsets[endColumn] ?? 0) - (columnOffsets[column] ?? 0);
      cellNodes.push(createNode(node?.type ?? 'dataCell', node?.children ?? [], { width }));
      column = endColumn;
    }
  }
  for (const cell of cells) {
    appendCell(cell.startColumn);
    appendCell(cell.endColumn, cell.node);
  }
  appendCell(columnOffsets.length - 1);
  return createNode('tableRow', cellNodes);
}
