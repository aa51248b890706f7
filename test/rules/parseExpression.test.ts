import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FIELD_NAMES } from '../../src/rules/fields';
import { parseExpression } from '../../src/rules/parseExpression';
import { createTemplateDraft, TEMPLATE_IDS } from '../../src/rules/templates';

function nestCondition(depth) {
  return `${'('.repeat(depth)}security${')'.repeat(depth)}`;
}

test.each([
  ['  ', 1, 'add a condition, such as actorKind == bot'],
  ['actor ==', 9, 'add a value after =='],
  ['actor ==  ', 9, 'add a value after =='],
  ['actor == and security', 10, 'add a value after =='],
  ['actor == "mara', 10, 'this quote is never closed'],
  ['(security or nitpickOnly', 1, 'close this ( with )'],
  ['bump in [minor, patch', 9, 'close this [ with ]'],
  ['bump in [minor patch]', 16, 'add a comma between the values'],
  ['bump in []', 10, 'add a value after ['],
  ['bump in minor', 9, 'add a list after “in”, such as [minor, patch]'],
  ['security)', 9, 'this ) has no opening bracket'],
  ['sender == mara', 1, '“sender” isn’t a known field'],
  ['constructor == x', 1, '“constructor” isn’t a known field'],
  ['bump == huge', 9, 'bump must be one of: major, minor, patch, null'],
  ['lane in [ai, human]', 14, 'lane must be one of: humans, ai, bots'],
  ['actor = mara', 7, 'use ==, !=, contains, matches or in after actor'],
  ['bump not in [major]', 6, 'put “not” before bump'],
  ['!security', 1, 'start with a field such as actor or title, or with “not”'],
  ['lane == ai && security', 12, 'use “and” or “or” in place of &&'],
  ['title contains dark mode', 21, expect.stringContaining('put text with spaces in quotes')],
  ['security and', 13, 'add a condition after and'],
  ['title contains ""', 16, 'add some text between the quotes'],
  ['title matches wip', 15, 'put the pattern in quotes'],
  ['title matches "(wip"', 15, expect.stringMatching(/regular expression: missing closing \)/)],
  ['title matches "(?=wip)"', 15, expect.stringContaining('isn’t a valid regular expression')],
  ['title matches "a{900}b{900}"', 15, expect.stringContaining('at most 1,000 steps')],
  ['title == "🎉" and', 17, 'add a condition after and'],
])('refuses `%s` at column %i', (source, column, message) => {
  expect(parseExpression(source).error).toEqual({ column, message });
});

test.each([
  ['2,000 characters', 'security'.padEnd(2000)],
  ['32 levels', nestCondition(32)],
])('accepts an expression of %s', (_limit, source) => {
  expect(parseExpression(source).error).toBeNull();
});

test.each([
  ['2,000 characters', 'security'.padEnd(2001)],
  ['32 levels', nestCondition(33)],
  ['32 levels', `${'not '.repeat(33)}security`],
])('names the limit for an expression over %s', (limit, source) => {
  expect(parseExpression(source).error.message).toContain(limit);
});

test('gives any string a syntax tree or an error whose column is in range', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...FIELD_NAMES, 'title matches "', 'bump in [', 'actor == '),
    fc.constantFrom(
      ...'== != and or not in contains null minor ( ) [ ] , " \' “ \\ (?i) * {9}'.split(' '),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const sources = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fragment).map(fragments => fragments.join(' ')),
    fc.string().map(pattern => `title matches "${pattern}"`),
  );

  fc.assert(
    fc.property(sources, source => {
      const { tree, error } = parseExpression(source);
      return tree !== null || (error.column >= 1 && error.column <= [...source].length + 1);
    }),
    { seed: 4, numRuns: 3000 },
  );
});

describe('docs/rules.md', () => {
  const reference = readFileSync(path.join(__dirname, '../../docs/rules.md'), 'utf8');
  const examples = [...reference.matchAll(/```rule\n([^`]+)\n```/g)].flatMap(([, block]) =>
    block.split('\n'),
  );

  test.each(examples)('has the valid example `%s`', example => {
    expect(parseExpression(example).error).toBeNull();
  });

  test.each(TEMPLATE_IDS)('has the template %s as an example', templateId => {
    expect(examples).toContain(createTemplateDraft(templateId).expression);
  });

  test.each(FIELD_NAMES)('describes the field %s', field => {
    expect(reference).toContain(`| \`${field}\` `);
  });
});
