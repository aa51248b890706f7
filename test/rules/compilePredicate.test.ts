import fc from 'fast-check';
import { RE2JS } from 're2js';
import { compilePredicate } from '../../src/rules/compilePredicate';
import { FIELD_NAMES } from '../../src/rules/fields';
import { parseExpression } from '../../src/rules/parseExpression';
import { quoteString } from '../../src/rules/quoteString';
import { createRuleInput } from '../../src/rules/ruleInput';

const FIELD_VALUES = {
  ...Object.fromEntries(FIELD_NAMES.map(field => [field, null])),
  actor: 'Vercel[bot]',
  actorKind: 'bot',
  repo: 'Acme/API',
  title: 'Don’t retry "v2.1" uploads',
  type: 'PullRequest',
  security: 'true',
  nitpickOnly: 'false',
};

function evaluateExpression(source, overrides = {}) {
  const predicate = compilePredicate(parseExpression(source).tree);
  return predicate(createRuleInput({ ...FIELD_VALUES, ...overrides }));
}

test.each([
  ['repo == "acme/api"', true],
  ['repo == "acme"', false],
  ['repo != "acme/api"', false],
  ['repo contains "me/a"', true],
  ['repo in ["acme/web", acme/api,]', true],
  ['repo in ["acme/web"]', false],
  ['repo matches "^Acme/"', true],
  ['repo matches "^acme/"', false],
  ['repo matches "(?i)^acme/"', true],
  ['title matches "\\bv\\d\\.\\d\\b"', true],
  ['security', true],
  ['nitpickOnly == false', true],
])('evaluates the comparison `%s` to %s', (source, expected) => {
  expect(evaluateExpression(source)).toBe(expected);
});

test.each([
  ['security or security and nitpickOnly', true],
  ['(security or security) and nitpickOnly', false],
  ['not security and nitpickOnly', false],
  ['not (security and nitpickOnly)', true],
  ['not security or security', true],
  ['not not security', true],
])('applies precedence so that `%s` is %s', (source, expected) => {
  expect(evaluateExpression(source)).toBe(expected);
});

test.each([
  'ACTORKIND == BOT AND NOT Type IN [issue] Or Repo CONTAINS "x"',
  'type == pullrequest',
  "repo == 'acme/api'",
  'repo == “acme/api”',
  'repo == ”acme/api“',
  'repo == ‘acme/api’',
  'repo == „acme/api“',
  '\u00a0repo\n==" acme/api "  ',
  'actor == vercel[bot]',
  'actor == "@vercel[bot]"',
  'actorKind in[bot]',
  'title contains "don\'t"',
  'title contains “Don’t”',
  'title matches “Don’t”',
  'title contains "\\"v2.1\\""',
  'title matches "\\"v2"',
])('accepts the spelling `%s`', source => {
  expect(evaluateExpression(source)).toBe(true);
});

test.each([
  ['author == null', true],
  ['author == "null"', false],
  ['author == ""', false],
  ['author != "mara"', true],
  ['author contains "null"', false],
  ['author matches ".*"', false],
  ['bump in [minor, patch]', false],
  ['bump in [minor, NULL]', true],
])('evaluates `%s` to %s for a null field', (source, expected) => {
  expect(evaluateExpression(source)).toBe(expected);
});

test('finishes a pattern that takes a backtracking engine exponential time', () => {
  const title = `${'a'.repeat(255)}!`;

  expect(evaluateExpression('title matches "^(a|a)+$"', { title })).toBe(false);
});

test('matches any title with the literal that quoteString makes of it', () => {
  const titles = fc.string({ unit: fc.constantFrom(...'aZ \\"\'“”’\n[@é') });

  fc.assert(
    fc.property(titles, title => evaluateExpression(`title == ${quoteString(title)}`, { title })),
    { seed: 4, numRuns: 500 },
  );
});

test('gives the result of re2js whatever the prefilter rejects', () => {
  const fragments = 'a b ab s K (a|b) (?:ab|s) (a|) | ? * + {0} {0,2} ^ $ \\b . (?i) \\Q\\E'.split(
    ' ',
  );
  const patterns = fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 5 })
    .map(parts => parts.join(''));
  const titles = fc.string({ unit: fc.constantFrom(...'abABskſ\u212a '), maxLength: 4 });

  fc.assert(
    fc.property(patterns, titles, (pattern, title) => {
      const source = `title matches "${pattern}"`;
      fc.pre(parseExpression(source).error === null);
      return evaluateExpression(source, { title }) === RE2JS.compile(pattern).test(title);
    }),
    { seed: 4, numRuns: 3000 },
  );
});
