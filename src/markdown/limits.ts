/** Quotes, lists, tables and `<details>` nest to this depth. Deeper content is plain text. */
export const MAX_NESTING_DEPTH = 10;

/** Elements of any kind nest to this depth, which bounds recursion. Deeper content is plain text. */
export const MAX_ELEMENT_DEPTH = 64;

/** Bounds the views of one body. Content after this many elements is plain text. */
export const MAX_ELEMENT_COUNT = 10_000;

/** iOS draws each Text into one bitmap, so a pasted log is split after this many lines. */
export const MAX_TEXT_LINE_COUNT = 100;

/** A code block with more characters is not highlighted. */
export const MAX_HIGHLIGHT_LENGTH = 8000;

/** A code block with a longer line is not highlighted, because grammars backtrack within a line. */
export const MAX_HIGHLIGHT_LINE_LENGTH = 240;
