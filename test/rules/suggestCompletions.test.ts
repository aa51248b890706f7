import { FIELD_NAMES } from '../../src/rules/fields';
import { suggestCompletions } from '../../src/rules/suggestCompletions';

const KNOWN_VALUES = { actor: ['vercel[bot]', 'mara-v'], repo: ['acme/api'] };

/** `|` marks the cursor. */
function getCompletions(markedSource) {
  return suggestCompletions(markedSource.replace('|', ''), markedSource.indexOf('|'), KNOWN_VALUES);
}

test.each([
  ['|', [...FIELD_NAMES, 'not', '(']],
  ['security AND not |', [...FIELD_NAMES, 'not', '(']],
  ['Act|', ['actor', 'actorKind']],
  ['actor|', ['==', '!=', 'contains', 'matches', 'in [']],
  ['bump |', ['==', '!=', 'in [']],
  ['actor con|', ['contains']],
  ['actor ==|', ['""', '"vercel[bot]"', '"mara-v"']],
  ['actor == “VER|', ['"vercel[bot]"']],
  ['repo == "|"', ['"acme/api"']],
  ['title contains "dark|"', []],
  ['actor matches |', ['"(?i)"', '""']],
  ['lane in [ai, |', ['humans', 'ai', 'bots']],
  ['lane in [ai|', [',', ']']],
  ['lane == ai |', ['and', 'or']],
  ['(repo == "x"|', ['and', 'or', ')']],
])('suggests what can come at `%s`', (markedSource, expectedTexts) => {
  expect(getCompletions(markedSource).map(({ text }) => text)).toEqual(expectedTexts);
});

test.each([
  ['act|', 'actorKind', 'actorKind |'],
  ['bump |', 'in [', 'bump in [|'],
  ['bump in [minor |', ',', 'bump in [minor, |'],
  ['bump in [|]', 'patch', 'bump in [patch|]'],
  ['title contains|', '""', 'title contains "|" '],
  ['actor == "ma|" or security', '"mara-v"', 'actor == "mara-v" |or security'],
  ['actor == "ma| or security', '"mara-v"', 'actor == "mara-v" |or security'],
])('completes `%s` with %s', (markedSource, chipText, expected) => {
  const { expression, cursor } = getCompletions(markedSource).find(({ text }) => text === chipText);

  expect(`${expression.slice(0, cursor)}|${expression.slice(cursor)}`).toBe(expected);
});
