import { parseBump } from '../../src/triage/parseBump';
import titles from '../fixtures/titles.json';

test.each(titles)('gives $expectedBump for $title', ({ title, expectedBump }) => {
  expect(parseBump(title)).toBe(expectedBump);
});

test.each([
  [':arrow_up: Bump ky from 1.2.0 to 1.3.0', 'minor'],
  ['[main]: chore(deps)(web)!: bump ky from 1.2.0 to 1.2.1', 'patch'],
  ['👩🏽‍💻 Bump ky from 1.2.0 to 2.0.0', 'major'],
  ['  BUMP  ky FROM V1.2.0  TO V1.2.1 ', 'patch'],
  ['Bump from from 0.1.3 to 0.1.7', 'patch'],
  ['Bump to from 0.1.3 to 0.2.0', 'minor'],
  ['Bump ky from 1.2.0 to 1.2.1.', 'patch'],
  ['Bump ky from 1.2.0 to 1.2.1 (#412)', 'patch'],
  ['Bump ky from 1.2.0 to 1.2.1 - autoclosed', 'patch'],
  ['Bump ky from 1.2.0 to 2.0.0 (minor)', 'major'],
  ['Update ky (1.2.0→1.3.0)', 'minor'],
  ['Update ky ^1.2.0 → ^1.3.0', 'minor'],
  ['Update dependency ky to v2 [SECURITY]', 'major'],
  ['Update linters (patch) - autoclosed', 'patch'],
  ['Bump guava from 32.0.0-jre to 32.1.0-jre', 'minor'],
  ['Bump black from 22.1b0 to 23.1b0', 'major'],
])('reads the size of %s', (title, expectedBump) => {
  expect(parseBump(title)).toBe(expectedBump);
});

test.each([
  'revert: bump ky from 1.2.0 to 1.2.1',
  'Bumper cars from 1 to 2',
  'Bump ky from 1.2 to 1.2.0',
  'Bump ky from 1.2.3.4.5 to 1.2.4.4.5',
  'Bump ky from 1204877 to 9031552',
  'Bump ky from 1abcdef to 2abcdef',
  'Bump ky from 1.0.0-rc to 1.1.0-rc',
  'Bump black from 22.1b0 to 22.3b0',
  'Bump spring from 6.0.0-M2 to 6.1.0-M2',
  'Update ky requirement from 1.x to 2.x',
  'Update ky requirement from 1.2.* to 1.3.*',
  'Update ky requirement from ~1.2 to ^1.3',
  'Update ky requirement from >= 1.2 to >= 1.3',
  'Update ky requirement from ^1.2 to ^1.3 || ^2.0',
  'Update ky requirement from ~> 1.2 to ~> 1.3 or ~> 2.0',
  'Update ky requirement from ~> 1.2 to ~> 1.3, >= 1.3.4',
  'Update ky ^1.0 || ^2.0 → ^2.1',
  'Update ky (1.0 → 1.1) and got from 1.0 to 1.1',
  '',
])('gives no size for "%s"', title => {
  expect(parseBump(title)).toBeNull();
});
