import { readFileSync } from 'node:fs';
import path from 'node:path';
import expectedByFileName from '../../fixtures/markdown/expected.json';
import {
  expandAllDetails,
  getRenderedText,
  getTextBlocks,
  normalizeText,
  renderMarkdown,
} from '../../support/renderedMarkdown';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/markdown');

function findShownPhrases(phrases) {
  const renderedText = getRenderedText();
  return phrases.filter(phrase => renderedText.includes(normalizeText(phrase)));
}

function renderExpandedMarkdown(source) {
  renderMarkdown(source);
  expandAllDetails();
  return getTextBlocks();
}

describe.each(Object.entries(expectedByFileName))('%s', (fileName, expected) => {
  const { visible, hiddenUntilExpanded, neverShown } = expected;
  const source = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
  const allPhrases = [...visible, ...hiddenUntilExpanded, ...neverShown];

  test('shows only the visible text at first', () => {
    renderMarkdown(source);

    expect(findShownPhrases(allPhrases)).toEqual(visible);
  });

  test('adds only the hidden text when every section is expanded', () => {
    renderExpandedMarkdown(source);

    expect(findShownPhrases(allPhrases)).toEqual([...visible, ...hiddenUntilExpanded]);
  });

  test('renders CRLF and LF line endings identically', () => {
    const lines = source.split(/\r?\n/);

    expect(renderExpandedMarkdown(lines.join('\r\n'))).toEqual(
      renderExpandedMarkdown(lines.join('\n')),
    );
  });
});
