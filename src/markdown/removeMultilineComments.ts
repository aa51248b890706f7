import type { MarkdownIt } from 'markdown-it';
import { replaceRanges, type TextRange } from './replaceRanges';

const COMMENT_START = '<!--';
const COMMENT_END = '-->';
const PROBE_START = `${COMMENT_START}probe:`;

/**
 * Removes the multi-line HTML comments that start inside another block. CommonMark ends that block
 * at a blank line, which would show the remainder of the comment.
 *
 * To tell a comment from the same characters in code, the source is rendered with a one-line probe
 * comment before each candidate: a probe in code comes out escaped.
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
  const [, ...probes] = parser.render(probedSource).split(PROBE_START);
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
