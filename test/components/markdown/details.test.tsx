import { fireEvent, screen } from '@testing-library/react-native';
import {
  expandAllDetails,
  getTextBlocks,
  renderMarkdown,
  replaceSource,
} from '../../support/renderedMarkdown';

function createDetails(summary, content) {
  return `<details>\n<summary>${summary}</summary>\n\n${content}\n\n</details>`;
}

function prefixLines(prefix, text) {
  return text.replace(/^/gm, prefix);
}

const DETAILS = createDetails('Title', '**Hidden**');

describe.each([
  ['at the top level', DETAILS, []],
  ['on one line', '<DETAILS><summary>Title</summary>Hidden</DETAILS>', []],
  ['in a paragraph', 'See <details><summary>Title</summary>\n\nHidden\n\n</details>', ['See']],
  ['indented by four spaces', prefixLines('    ', DETAILS), []],
  ['indented by a tab', prefixLines('\t', DETAILS), []],
  ['indented inside HTML', `<div>\n${prefixLines('    ', DETAILS)}\n</div>`, []],
  ['in a quote', prefixLines('> ', DETAILS), []],
  ['in an alert', prefixLines('> ', `[!TIP]\n${DETAILS}`), ['Tip']],
  ['in a list', `- Item\n${prefixLines('  ', DETAILS)}`, ['•', 'Item']],
  ['in a table cell', '| <details><summary>Title</summary>Hidden</details> |\n|-|', []],
])('a section %s', (_name, section, leadingText) => {
  const source = `${section}\n\nAfter`;

  test('shows only its summary at first', () => {
    renderMarkdown(source);

    expect(getTextBlocks()).toEqual([...leadingText, 'Title', 'After']);
  });

  test('shows its content when expanded', () => {
    renderMarkdown(source);

    expandAllDetails();

    expect(getTextBlocks()).toEqual([...leadingText, 'Title', 'Hidden', 'After']);
  });
});

test('keeps a nested section collapsed when its parent is expanded', () => {
  renderMarkdown(createDetails('Outer', DETAILS));

  fireEvent.press(screen.getByRole('button', { name: 'Outer' }));

  expect(getTextBlocks()).toEqual(['Outer', 'Title']);
});

test('collapses a section that starts open', () => {
  renderMarkdown('<details open><summary>Title</summary>Shown</details>');

  fireEvent.press(screen.getByRole('button', { name: 'Title', expanded: true }));

  expect(getTextBlocks()).toEqual(['Title']);
});

test('titles a section that has no summary', () => {
  renderMarkdown('<details>Hidden</details>');

  expect(getTextBlocks()).toEqual(['Details']);
});

test.each([
  ['**Bold** and `code` :tada:', 'Bold and code 🎉'],
  ['\n\n### _Heading_\n\n', 'Heading'],
  ['src/__init__.py (1)', 'src/__init__.py (1)'],
  ['**/__tests__/** (2)', '**/__tests__/** (2)'],
])('renders the summary %j as %j', (summary, expected) => {
  renderMarkdown(createDetails(summary, 'Hidden'));

  expect(getTextBlocks()).toEqual([expected]);
});

test('starts collapsed when a recycled row receives another body', () => {
  renderMarkdown(DETAILS);
  expandAllDetails();

  replaceSource(createDetails('Other', 'Hidden'));

  expect(getTextBlocks()).toEqual(['Other']);
});
