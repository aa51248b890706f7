import { parseRenovateBump } from '../../../src/triage/signals/parseRenovateBump';
import { RENOVATE_BODY } from '../../support/ruleFixtures';

const TITLE = 'Update all dependencies';
const PATCH = '`1.0.0` -> `1.0.1`';
const DIGEST = '`3fa91c0` -> `b72e4d8`';

function createDescription(changes, login = 'renovate[bot]') {
  const rows = [
    '| Package | Change |',
    '|---|---|',
    ...changes.map(change => `| ky | ${change} |`),
  ];
  return { author: { login }, body: ['Updates:', '', ...rows, '', '| `1` -> `2` |'].join('\r\n') };
}

test.each([
  [[PATCH], 'patch'],
  [[PATCH, '`^1.0.0` → `^1.2.0`'], 'minor'],
  [[DIGEST, '`v1` -> `v2`'], 'major'],
  [[PATCH, DIGEST], null],
  [[PATCH, 'All locks refreshed'], null],
  [[], null],
])('reads the changes %j as %s', (changes, expectedBump) => {
  expect(parseRenovateBump(TITLE, createDescription(changes))).toBe(expectedBump);
});

test('recognizes a self-hosted Renovate by its body', () => {
  expect(parseRenovateBump(TITLE, { author: { login: 'acme-deps' }, body: RENOVATE_BODY })).toBe(
    'minor',
  );
});

test("ignores another author's table", () => {
  expect(parseRenovateBump(TITLE, createDescription([PATCH], 'mara-v'))).toBeNull();
});

test('ignores the table of a replacement', () => {
  expect(
    parseRenovateBump('Replace dependency got with ky', createDescription([PATCH])),
  ).toBeNull();
});
