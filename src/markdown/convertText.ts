import { memoize } from 'es-toolkit';
import MarkdownIt from 'markdown-it';
import { full as emojiPlugin } from 'markdown-it-emoji';
import { createLeaf, type MarkdownNode, type NodeAttributes } from './nodes';

// A shortcode with word characters on both sides, as in `12:100:00`, is not an emoji.
const SHORTCODE_PATTERN = /\B:[\w+-]{1,50}:|:[\w+-]{1,50}:\B/g;

const MENTION = String.raw`@([a-z\d][\w-]{0,38})(?:/([\w-]+))?`;
const ISSUE_REFERENCE = String.raw`([\w-]{1,39}/[\w.-]{1,100})?#(\d+)\b`;
const WWW_ADDRESS = String.raw`www\.[\w-]+\.[^\s<>()]*[\w/]`;
const EMAIL_ADDRESS = String.raw`\w[\w.+-]{0,63}@(?:[\w-]+\.)+[a-z]{2,}\b`;
const REFERENCE_PATTERN = new RegExp(
  String.raw`(?<![\w/-])(?:${MENTION}|${ISSUE_REFERENCE}|(${EMAIL_ADDRESS})|${WWW_ADDRESS})`,
  'gi',
);
/** Rules out most text faster than `REFERENCE_PATTERN`. */
const REFERENCE_MARKER = /[@#]|www\./;

const emojiParser = new MarkdownIt('zero').use(emojiPlugin, { shortcuts: {} });
const convertShortcode = memoize((shortcode: string) => emojiParser.renderInline(shortcode));

/**
 * Converts the text between two tags to `text` nodes, with emoji, mentions and issue references.
 * GitHub also applies these to rendered HTML, so they work inside raw HTML too.
 */
export function convertText(htmlText: string, inherited: NodeAttributes): MarkdownNode[] {
  if (inherited.formats?.includes('code')) {
    return [createLeaf('text', htmlText.replaceAll('\n', ' '), inherited)];
  }
  const collapsedText = htmlText.replace(/[ \t\n]{2,}|[\t\n]/g, ' ');
  const text = collapsedText === inherited.href ? collapsedText : replaceShortcodes(collapsedText);
  if (inherited.href || !REFERENCE_MARKER.test(text)) {
    return [createLeaf('text', text, inherited)];
  }
  return linkReferences(text, inherited);
}

function replaceShortcodes(text: string): string {
  return text.includes(':') ? text.replace(SHORTCODE_PATTERN, convertShortcode) : text;
}

function linkReferences(text: string, inherited: NodeAttributes): MarkdownNode[] {
  const nodes: MarkdownNode[] = [];
  let offset = 0;
  for (const match of text.matchAll(REFERENCE_PATTERN)) {
    const [reference, login] = match;
    const { formats = [] } = inherited;
    nodes.push(
      createLeaf('text', text.slice(offset, match.index), inherited),
      createLeaf('text', reference, {
        formats: login ? [...formats, 'bold'] : formats,
        href: getReferenceHref(match),
      }),
    );
    offset = match.index + reference.length;
  }
  nodes.push(createLeaf('text', text.slice(offset), inherited));
  return nodes;
}

function getReferenceHref(match: RegExpExecArray): string {
  const [reference, login, team, repo, issueNumber, emailAddress] = match;
  if (login) {
    return team ? `/orgs/${login}/teams/${team}` : `/${login}`;
  }
  if (issueNumber) {
    return `${repo ? `/${repo}` : '..'}/issues/${issueNumber}`;
  }
  return emailAddress ? `mailto:${emailAddress}` : `https://${reference}`;
}
