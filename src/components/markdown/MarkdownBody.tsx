import { memoize } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { AstRenderer } from 'react-native-markdown-display';
import { useServices } from '../../hooks/useServices';
import { parseMarkdown } from '../../markdown/parseMarkdown';
import { usePalette, type Palette } from '../../theme';
import { createTextStyles } from './createTextStyles';
import { NODE_RENDERERS } from './nodeRenderers';
import { RepositoryUrlContext } from './RepositoryUrlContext';

interface MarkdownBodyProps {
  source: string;
  /** `owner/name`, for issue references and relative links. */
  repo: string;
}

// The library's <Markdown> component wraps this class, and constructs a parser on every render.
const getRenderer = memoize(
  (palette: Palette) => new AstRenderer(NODE_RENDERERS, createTextStyles(palette)),
);

/** A description or comment, without an outer margin, for a card background. */
export function MarkdownBody({ source, repo }: MarkdownBodyProps): ReactElement {
  const palette = usePalette();
  const { webUrl } = useServices().githubConfig;
  const body = useMemo(() => parseMarkdown(source), [source]);
  const content = useMemo(() => getRenderer(palette).renderNode(body, []), [body, palette]);
  // The key resets expanded sections and loaded images when a list recycles the row.
  return (
    <RepositoryUrlContext key={source} value={`${webUrl}/${repo}`}>
      {content}
    </RepositoryUrlContext>
  );
}
