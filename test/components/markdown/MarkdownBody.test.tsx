import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { darkPalette, typography } from '../../../src/theme';
import { getRenderedText, getTextBlocks, renderMarkdown } from '../../support/renderedMarkdown';

describe('text', () => {
  test.each([
    ['an empty body', '', []],
    ['a line break', 'one\ntwo', ['one\ntwo']],
    ['a break written as an end tag', 'one</br>two', ['one\ntwo']],
    ['whitespace in HTML', '<p>\n  one\n  <b> two </b>\n</p>', ['one two']],
    ['entities', '<p>a &lt; b &amp;amp; &copy;</p>', ['a < b &amp; ©']],
    ['a comparison in HTML', '<p>90% <78%> done</p>', ['90% <78%> done']],
    ['shortcodes', ':tada::+1: :not_an_emoji:', ['🎉👍 :not_an_emoji:']],
    ['a shortcode in HTML', '<p>:warning: Careful</p>', ['⚠️ Careful']],
    ['colons between digits', '12:100:00 :)', ['12:100:00 :)']],
    ['a code span', '`<b>:tada: &amp;</b>`', ['<b>:tada: &amp;</b>']],
    ['a regular expression', 'Use ^[a-z] here', ['Use ^[a-z] here']],
    ['an ordered list', '7. seven\n8. eight', ['7.', 'seven', '8.', 'eight']],
    ['a footnote', 'A[^n] B[^n]\n\n[^n]: Note', ['A[1] B[1]', '1.', 'Note']],
    ['blocks in an inline tag', '<b>\n\none\n\n- two\n\n</b>', ['one', '•', 'two']],
  ])('renders %s', (_name, source, expected) => {
    renderMarkdown(source);

    expect(getTextBlocks()).toEqual(expected);
  });

  test('marks a heading for screen readers', () => {
    renderMarkdown('# Title');

    expect(screen.getByRole('heading', { name: 'Title' })).toHaveStyle(typography.title);
  });

  test('lets formatted text inherit the size of its heading', () => {
    renderMarkdown('# Big *news*');

    expect(StyleSheet.flatten(screen.getByText('news').props.style)).toEqual({
      fontStyle: 'italic',
    });
  });

  test('gives code in a link the link color', () => {
    renderMarkdown('[`abc123`](https://example.com)');

    expect(screen.getByText('abc123')).toHaveStyle({ color: darkPalette.blue });
  });
});

describe('raw HTML', () => {
  test.each(
    'custom title script style textarea iframe svg details summary table pre code a b'.split(' '),
  )('drops an unmatched <%s> and keeps the text after it', tagName => {
    renderMarkdown(`one <${tagName}> two\n\n**three**`);

    expect(getRenderedText()).toBe('one two three');
  });

  test('drops an unmatched end tag', () => {
    renderMarkdown('one </details></div> two');

    expect(getTextBlocks()).toEqual(['one two']);
  });

  test('parses the tags after a raw text element in the same block', () => {
    renderMarkdown('<div><title>one <b>two</b></div>');

    expect(getTextBlocks()).toEqual(['one two']);
  });

  test.each([
    ['contains blank lines', 'one\n\n<!-- a\n\n# b\n\n-->\n\ntwo'],
    ['contains two hyphens', 'one <!-- a -- b --> two'],
    ['contains tags', 'one <!-- <details> > --> two'],
    ['starts in a paragraph and contains blank lines', 'one <!-- a\n\nb\n\n--> two'],
    ['starts in a paragraph and contains a list', 'one <!-- a\r\n- b\r\n--> two'],
    ['starts in an HTML block and contains blank lines', '<div>one\n<!-- a\n\nb -->\ntwo</div>'],
  ])('hides a comment that %s', (_name, source) => {
    renderMarkdown(source);

    expect(getRenderedText()).toBe('one two');
  });

  test.each([
    ['code spans', '`<!--` one\n\ntwo `-->`', '<!-- one two -->'],
    ['a fence', '```html\n<p><!-- one\n\ntwo --></p>\n```', 'html <p><!-- one two --></p>'],
    ['an indented block', 'Sample:\n\n    <div>one</div>', 'Sample: Code <div>one</div>'],
  ])('keeps the markup in %s', (_name, source, expected) => {
    renderMarkdown(source);

    expect(getRenderedText()).toBe(expected);
  });
});

describe('alerts', () => {
  test.each([
    ['NOTE', 'Note'],
    ['TIP', 'Tip'],
    ['IMPORTANT', 'Important'],
    ['warning', 'Warning'],
    ['Caution', 'Caution'],
  ])('titles [!%s] as %s', (marker, title) => {
    renderMarkdown(`> [!${marker}]  \n> Read this.`);

    expect(getTextBlocks()).toEqual([title, 'Read this.']);
  });

  test('keeps an unknown marker as text', () => {
    renderMarkdown('> [!OTHER]');

    expect(getTextBlocks()).toEqual(['[!OTHER]']);
  });
});

describe('task lists', () => {
  test.each([
    ['- [x] Ship', 'Done'],
    ['1. [X] Ship', 'Done'],
    ['- [ ] <!-- id -->Ship', 'Not done'],
    ['<ul><li><input type="checkbox" checked> Ship</li></ul>', 'Done'],
  ])('replaces the marker of %j with a %j icon', (source, label) => {
    renderMarkdown(source);

    expect(screen.getByRole('img', { name: label })).toBeOnTheScreen();
    expect(getTextBlocks()).toEqual(['Ship']);
  });
});

describe('tables', () => {
  test.each([
    ['escaped pipes', '| a \\| b |\n|-|\n| `c \\| d` |', ['a | b', 'c | d']],
    ['omitted end tags', '<table><tr><th>a<th>b<tr><td>c<td>d</table>', ['a', 'b', 'c', 'd']],
    ['a caption', '<table><caption>a</caption><tr><td>b</td></tr></table>', ['a', 'b']],
    ['Markdown in a cell', '<table><tr><td>\n\n- **a**\n\n</td></tr></table>', ['•', 'a']],
  ])('renders a table with %s', (_name, source, expected) => {
    renderMarkdown(source);

    expect(getTextBlocks()).toEqual(expected);
  });

  test.each([
    [300, 0],
    [500, 1],
  ])('gives a table of %d points in 300 points of space %d scroll hints', (width, hintCount) => {
    renderMarkdown('| Heading |\n|-|');

    fireEvent(screen.getByText('Heading'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(screen.getByText('Heading'), 'contentSizeChange', width, 40);

    expect(screen.queryAllByTestId('table-scroll-hint')).toHaveLength(hintCount);
  });
});
