import type { MarkdownIt } from 'markdown-it';

const COMMENT_START = '<!--';
const COMMENT_END = '-->';
const PROBE_START = `${COMMENT_START}probe:`;

/** `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

/**
 * Removes the multi-line HTML comments that start inside another block. CommonMark ends that block
 * at a blank line, which would show the remainder of the comment.
 *
 * To tell a comment from the same characters in code, the source is parsed with a one-line probe
 * comment before each candidate: a probe in code does not become an HTML token.
 */
export function removeMultilineComments(source: string, parser: MarkdownIt): string {
  const candidates = findCandidates(source);
  if (candidates.length === 0) {
    return source;
  }
  const probedSource = replaceRanges(
    source,
    candidates.map(({ start }) => ({ start, end: start })),
    ({ start }) => `${PROBE_START}${start}${COMMENT_END}`,
  );
  const probes = parser
    .parse(probedSource, {})
    .flatMap(token => token.children ?? token)
    .filter(token => token.type.startsWith('html_'))
    .flatMap(token => token.content.split(PROBE_START).slice(1));
  const commentOffsets = new Set(probes.map(probe => parseInt(probe, 10)));
  const comments = candidates.filter(({ start }) => commentOffsets.has(start));
  return replaceRanges(source, comments, () => '');
}

function findCandidates(source: string): TextRange[] {
  const candidates: TextRange[] = [];
  let endIndex = 0;
  let lineEndIndex = 0;
  let start = source.indexOf(COMMENT_START);
  while (start !== -1) {
    // Both indexes are reused while they lie ahead, which keeps the scan linear.
    endIndex = endIndex > start ? endIndex : source.indexOf(COMMENT_END, start);
    lineEndIndex = lineEndIndex > start ? lineEndIndex : source.indexOf('\n', start);
    if (endIndex === -1 || lineEndIndex === -1) {
      break;
    }
    const startsOwnBlock = start === 0 || source.endsWith('\n\n', start);
    if (lineEndIndex < endIndex && !startsOwnBlock) {
      candidates.push({ start, end: endIndex + COMMENT_END.length });
    }
    start = source.indexOf(COMMENT_START, start + COMMENT_START.length);
  }
  return candidates;
}

/** Both the starts and the ends of `ranges` must be in ascending order. Ranges may overlap. */
function replaceRanges(
  text: string,
  ranges: TextRange[],
  getReplacement: (range: TextRange) => string,
): string {
  let result = '';
  let offset = 0;
  for (const range of ranges) {
    result += text.slice(offset, range.start) + getReplacement(range);
    offset = range.end;
  }
  return result + text.slice(offset);
}
