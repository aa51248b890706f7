import highlighter from 'highlight.js/lib/core';
import { findGrammar } from './grammars';
import { groupConsecutive } from './groupConsecutive';
import type { HtmlNode } from './htmlTree';
import { MAX_HIGHLIGHT_LINE_LENGTH } from './limits';
import { parseHtml } from './readHtml';

export type TokenKind = 'plain' | 'keyword' | 'string' | 'constant' | 'name' | 'comment';

export interface CodeToken {
  kind: TokenKind;
  text: string;
}

const KIND_BY_CLASS_NAME: Record<string, TokenKind> = {
  'hljs-keyword': 'keyword',
  'hljs-doctag': 'keyword',
  'hljs-meta': 'keyword',
  'hljs-string': 'string',
  'hljs-regexp': 'string',
  'hljs-number': 'constant',
  'hljs-literal': 'constant',
  'hljs-symbol': 'constant',
  'hljs-built_in': 'constant',
  'hljs-type': 'constant',
  'hljs-variable': 'constant',
  'hljs-title': 'name',
  'hljs-name': 'name',
  'hljs-attr': 'name',
  'hljs-section': 'name',
  'hljs-selector-tag': 'name',
  'hljs-selector-class': 'name',
  'hljs-selector-id': 'name',
  'hljs-comment': 'comment',
  'hljs-subst': 'plain',
};

/** Null when `language` has no grammar or a line is too long. Registers a grammar on first use. */
export function highlightCode(code: string, language: string): CodeToken[] | null {
  const grammar = findGrammar(language);
  if (!grammar || code.split('\n').some(line => line.length > MAX_HIGHLIGHT_LINE_LENGTH)) {
    return null;
  }
  if (!highlighter.getLanguage(grammar.name)) {
    highlighter.registerLanguage(grammar.name, grammar.define);
  }
  const html = highlighter.highlight(code, { language: grammar.name }).value;
  return groupConsecutive(collectTokens(parseHtml(html), 'plain'), token => token.kind).map(
    ({ key: kind, items }) => ({ kind, text: items.map(token => token.text).join('') }),
  );
}

function collectTokens(nodes: HtmlNode[], kind: TokenKind): CodeToken[] {
  return nodes.flatMap(node => {
    if (typeof node === 'string') {
      return { kind, text: node };
    }
    const [className = ''] = node.attributes.class?.split(' ') ?? [];
    return collectTokens(node.children, KIND_BY_CLASS_NAME[className] ?? kind);
  });
}
