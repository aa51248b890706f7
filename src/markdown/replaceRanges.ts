/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Both the starts and the ends of `ranges` must be in ascending order. Ranges may overlap. */
export function replaceRanges(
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
