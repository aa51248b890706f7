import { chunk } from 'es-toolkit';
import { getDiffLineKind, type DiffLineKind } from './diffLines';
import { groupConsecutive } from './groupConsecutive';
import { highlightCode, type CodeToken } from './highlightCode';
import { MAX_HIGHLIGHT_LENGTH, MAX_TEXT_LINE_COUNT } from './limits';

export const SUGGESTION_LANGUAGE = 'suggestion';

const DIFF_LANGUAGES = ['diff', 'patch'];

/** Consecutive lines with one background. */
interface CodeSegment {
  lineKind: DiffLineKind;
  tokens: CodeToken[];
}

export function splitCodeBlock(code: string, language: string): CodeSegment[] {
  const appliedLanguage = code.length > MAX_HIGHLIGHT_LENGTH ? '' : language;
  const tokens = highlightCode(code, appliedLanguage);
  if (tokens) {
    return [{ lineKind: 'context', tokens }];
  }
  return groupConsecutive(code.split('\n'), line => getLineKind(line, appliedLanguage)).flatMap(
    ({ key: lineKind, items }) =>
      chunk(items, MAX_TEXT_LINE_COUNT).map(lines => ({
        lineKind,
        tokens: [{ kind: 'plain', text: lines.join('\n') }],
      })),
  );
}

function getLineKind(line: string, language: string): DiffLineKind {
  if (language === SUGGESTION_LANGUAGE) {
    return 'added';
  }
  return DIFF_LANGUAGES.includes(language) ? getDiffLineKind(line) : 'context';
}
