import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { MarkdownBody } from '../../src/components/markdown/MarkdownBody';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/i18n';
import { getStore } from '../../src/store/createStore';
import { device } from './environment';

const REPO = 'acme/api';

/** Renders `source` in the dark theme, as a body of `REPO` on github.com. */
export function renderMarkdown(source) {
  const services = device.createServices();
  services.githubConfig = { ...services.githubConfig, webUrl: 'https://github.com' };
  render(<MarkdownBody source={source} repo={REPO} />, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreProvider store={getStore(services)}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    ),
  });
}

/** Gives the mounted component another body, as a list does when it recycles a row. */
export function replaceSource(source) {
  screen.rerender(<MarkdownBody source={source} repo={REPO} />);
}

/**
 * The content of each outermost Text. Throws on a tree that a phone rejects or lays out wrongly:
 * a string outside Text, or another view inside Text.
 */
export function getTextBlocks(node = screen.toJSON()) {
  if (typeof node === 'string') {
    throw new Error(`The string "${node}" is outside Text.`);
  }
  if (node?.type === 'Text') {
    return [getInlineText(node)];
  }
  return (node?.children ?? []).flatMap(child => getTextBlocks(child));
}

function getInlineText(node) {
  if (typeof node === 'string') {
    return node;
  }
  if (node.type !== 'Text') {
    throw new Error(`A ${node.type} is inside Text.`);
  }
  return (node.children ?? []).map(getInlineText).join('');
}

export function normalizeText(text) {
  return text.replaceAll('\u200B', '').replace(/\s+/g, ' ');
}

export function getRenderedText() {
  return normalizeText(getTextBlocks().join(' '));
}

export function expandAllDetails() {
  const collapsedHeaders = screen
    .queryAllByRole('button')
    .filter(button => button.props.accessibilityState?.expanded === false);
  if (collapsedHeaders.length > 0) {
    collapsedHeaders.forEach(header => fireEvent.press(header));
    expandAllDetails();
  }
}
