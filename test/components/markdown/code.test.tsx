import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_HIGHLIGHT_LENGTH, MAX_HIGHLIGHT_LINE_LENGTH } from '../../../src/markdown/limits';
import { darkPalette } from '../../../src/theme';
import { device } from '../../support/environment';
import { getTextBlocks, renderMarkdown } from '../../support/renderedMarkdown';

const CODE = 'if (a < b && c) {\n\n  return "<b>";\n}';

function renderFence(language, code) {
  renderMarkdown(`~~~${language}\n${code}\n~~~`);
}

test.each([
  ['ts', 'ts'],
  ['JS title="a.js"', 'js'],
  ['mermaid', 'mermaid'],
  ['suggestion', 'Suggested change'],
  ['', 'Code'],
])('shows a %j fence literally under the title %j', (language, title) => {
  renderFence(language, CODE);

  expect(getTextBlocks()).toEqual([title, CODE]);
});

test.each(['js', 'Python', 'c', 'go'])('highlights a keyword in %s', language => {
  renderFence(language, 'return value');

  expect(screen.getByText('return')).toHaveStyle({ color: darkPalette.purple });
});

test.each([
  ['has no language', '', 'return value'],
  ['is too long', 'js', 'return value\n'.repeat(MAX_HIGHLIGHT_LENGTH / 10).trim()],
  ['has a line that is too long', 'js', `return ${'a'.repeat(MAX_HIGHLIGHT_LINE_LENGTH)}`],
])('shows code that %s without highlighting', (_name, language, code) => {
  renderFence(language, code);

  expect(screen.queryByText('return')).toBeNull();
  expect(getTextBlocks().slice(1).join('\n')).toBe(code);
});

test.each([
  ['-old', darkPalette.red],
  ['+new', darkPalette.green],
  ['same', darkPalette.labelPrimary],
])('colors the diff line %j', (line, color) => {
  renderFence('diff', '-old\n+new\n same');

  expect(screen.getByText(line)).toHaveStyle({ color });
});

test('explains an empty suggestion', () => {
  renderFence('suggestion', '');

  expect(getTextBlocks()).toEqual(['Suggested change: remove these lines']);
});

test('copies the code', () => {
  renderFence('ts', CODE);

  fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(device.clipboardText).toBe(CODE);
});

test('keeps the code after a blank line in a nested pre element literal', () => {
  renderMarkdown(
    '<blockquote>\n<pre lang="py"><code>class A:\n\n    # &quot;a&quot;\n\n__init__()\n</code></pre>\n</blockquote>',
  );

  expect(getTextBlocks()).toEqual(['py', 'class A:\n\n    # "a"\n\n__init__()']);
});
