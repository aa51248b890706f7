const PREFIX_PATTERNS = [
  /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u200D)+/u,
  /^:[\w+-]+:/,
  /^\[[^\]]*\]:?/,
  // A Conventional Commits type with any number of scopes. A revert is not an update.
  /^(?!revert)[\w/-]+(?:\([^)]*\))*!?:/,
];

const VERB_PATTERN = /^(?:bump|update|upgrade|security upgrade) /;

interface UpdateTitle {
  /** The emoji, tags and commit types before the verb. */
  prefix: string;
  /** The text after the verb. */
  description: string;
}

/** Lowercases `title` and collapses its whitespace. */
export function normalizeTitle(title: string): string {
  return title.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Splits the normalized title of a dependency update at its verb. Null for any other title. */
export function parseUpdateTitle(title: string): UpdateTitle | null {
  const text = normalizeTitle(title);
  const remainder = removePrefixes(text);
  if (!VERB_PATTERN.test(remainder)) {
    return null;
  }
  return {
    prefix: text.slice(0, -remainder.length),
    description: remainder.replace(VERB_PATTERN, ''),
  };
}

function removePrefixes(text: string): string {
  let remainder = text;
  let previousLength;
  do {
    previousLength = remainder.length;
    for (const pattern of PREFIX_PATTERNS) {
      remainder = remainder.replace(pattern, '').trimStart();
    }
  } while (remainder.length < previousLength);
  return remainder;
}
