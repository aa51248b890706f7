import { MAX_NESTING_DEPTH, MAX_TEXT_LINE_COUNT } from '../../../src/markdown/limits';
import { getRenderedText, getTextBlocks, renderMarkdown } from '../../support/renderedMarkdown';

const MAX_BODY_LENGTH = 65_536;
const ENDING = '\n\nThe end';

const MIXED_SECTION = `## Changes

${'Exports move to a **background queue**, and `clients` poll for the file. '.repeat(8)}

| File | Summary |
| --- | --- |
| worker.ts | Retries three times, see #12 |

~~~ts
const page = await listEvents({ limit: 50 });
~~~

<details><summary>Log</summary><ul><li>Started</li></ul></details>

`;

function createLongestBody(unit) {
  const contentLength = MAX_BODY_LENGTH - ENDING.length;
  return unit.repeat(contentLength / unit.length).padEnd(contentLength, 'a') + ENDING;
}

test.each([
  ['prose, tables, code and HTML', MIXED_SECTION],
  ['nested quotes', '>'],
  ['nested lists', '- '],
  ['nested elements', '<div>'],
  ['nested sections', '<details open><summary>a</summary>'],
  ['brackets', '['],
])('renders a 65,536-character body of %s to its end', (_name, unit) => {
  renderMarkdown(createLongestBody(unit));

  expect(getRenderedText()).toMatch(/The end$/);
});

test('shows list items past the nesting limit as lines of plain text', () => {
  const items = Array.from({ length: MAX_NESTING_DEPTH + 3 }, (_, index) => `Item ${index + 1}`);

  renderMarkdown(items.map((item, index) => `${'  '.repeat(index)}- ${item}`).join('\n'));

  const textBlocks = getTextBlocks();
  expect(textBlocks.filter(text => text === '•')).toHaveLength(MAX_NESTING_DEPTH);
  expect(textBlocks.at(-1)).toBe('Item 11\n- Item 12\n- Item 13');
});

test('resumes formatting after content that is nested too deeply', () => {
  renderMarkdown(`${'- '.repeat(50)}Deep\n\n> [!TIP]\n> After`);

  expect(getRenderedText()).toMatch(/Deep Tip After$/);
});

test('splits a pasted log into several paragraphs', () => {
  renderMarkdown('line\n'.repeat(MAX_TEXT_LINE_COUNT + 5));

  expect(getTextBlocks().map(text => text.split('\n').length)).toEqual([MAX_TEXT_LINE_COUNT, 5]);
});
