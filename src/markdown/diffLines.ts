export type DiffLineKind = 'added' | 'removed' | 'context';

interface DiffLine {
  kind: DiffLineKind;
  /** In the old file for a removed line, otherwise in the new file. */
  lineNumber: number;
  /** Without the leading `+`, `-` or space. */
  text: string;
}

const HUNK_HEADER = /^@@ -(\d+)(?:,\d+)? \+(\d+)/;
const NO_NEWLINE_PREFIX = '\\';

export function getDiffLineKind(line: string): DiffLineKind {
  if (line.startsWith('+')) {
    return 'added';
  }
  return line.startsWith('-') ? 'removed' : 'context';
}

export function parseDiffHunk(hunk: string): DiffLine[] {
  const diffLines: DiffLine[] = [];
  let oldLineNumber = 1;
  let newLineNumber = 1;
  for (const line of hunk.split(/\r?\n/)) {
    const header = HUNK_HEADER.exec(line);
    if (header) {
      oldLineNumber = Number(header[1]);
      newLineNumber = Number(header[2]);
    } else if (line !== '' && !line.startsWith(NO_NEWLINE_PREFIX)) {
      const kind = getDiffLineKind(line);
      const lineNumber = kind === 'removed' ? oldLineNumber : newLineNumber;
      diffLines.push({ kind, lineNumber, text: line.slice(1) });
      oldLineNumber += kind === 'added' ? 0 : 1;
      newLineNumber += kind === 'removed' ? 0 : 1;
    }
  }
  return diffLines;
}

/** Removes the indentation that all non-blank `lines` share. */
export function removeCommonIndent(lines: DiffLine[]): DiffLine[] {
  const indents = lines.map(line => line.text.search(/\S/)).filter(indent => indent !== -1);
  const commonIndent = Math.min(...indents);
  return lines.map(line => ({ ...line, text: line.text.slice(commonIndent) }));
}
