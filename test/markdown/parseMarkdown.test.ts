import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { MAX_ELEMENT_COUNT } from '../../src/markdown/limits';
import { parseMarkdown } from '../../src/markdown/parseMarkdown';

const TAG_NAMES = 'a b code details div h2 li p picture pre summary table td title tr ul'.split(
  ' ',
);
const FRAGMENTS = [
  ...TAG_NAMES.flatMap(tagName => [`<${tagName}>`, `</${tagName}>`]),
  ...['word', ' ', '\n', '\n\n', '    ', '> ', '- ', '[x] ', '# ', '**', '`', '```', '@mara'],
  ...['<!--', '-->', '<a href="/a">', '![a](/a)', '|a|b|\n|-|-|\n', '[^1]', '[^1]: ', '<br>'],
];

function findNodes(node, predicate) {
  const descendants = node.children.flatMap(child => findNodes(child, predicate));
  return predicate(node) ? [node, ...descendants] : descendants;
}

function hasMisplacedChild(node) {
  const isTextContainer = ['paragraph', 'link'].includes(node.type);
  return node.children.some(child => ['text', 'link'].includes(child.type) !== isTextContainer);
}

function getCellWidths(source) {
  const rows = findNodes(parseMarkdown(source), node => node.type === 'tableRow');
  return rows.map(row => row.children.map(cell => cell.attributes.width));
}

test('keeps text inside paragraphs and blocks outside them for any mix of syntax', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...FRAGMENTS), { size: 'medium' }), fragments => {
      expect(findNodes(parseMarkdown(fragments.join('')), hasMisplacedChild)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('keeps the text after the element limit in one plain paragraph', () => {
  const body = parseMarkdown(`${'<hr>'.repeat(MAX_ELEMENT_COUNT)}\n\n# One\n\n- **Two**`);

  expect(body.children.slice(MAX_ELEMENT_COUNT)).toMatchObject([
    { type: 'paragraph', children: [{ content: 'One' }, { content: '\n' }, { content: 'Two' }] },
  ]);
});

describe('table layout', () => {
  test('gives a column the same width in every row', () => {
    const [headerWidths, rowWidths] = getCellWidths(
      '| a | A long heading |\n|-|-|\n| Longer | b |',
    );

    expect(rowWidths).toEqual(headerWidths);
  });

  test('gives a cell the width of the columns that it spans', () => {
    const [spanningWidths, rowWidths] = getCellWidths(
      '<table><tr><td colspan="2">a<tr><td>Left<td>Right</table>',
    );

    expect(spanningWidths).toEqual([sum(rowWidths)]);
  });

  test('leaves a gap below a cell that spans rows', () => {
    const [table] = parseMarkdown('<table><tr><td rowspan="2">a<td>b<tr><td>c</table>').children;

    expect(table.children[1].children.map(cell => cell.children.length)).toEqual([0, 1]);
  });
});
