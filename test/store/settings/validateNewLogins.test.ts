import { range } from 'es-toolkit';
import { validateNewLogins } from '../../../src/store/settings/validateNewLogins';

function createLogins(loginCount) {
  return range(loginCount).map(index => `agent-${index}`);
}

test.each([
  ['a mention', '@Acme-Agent', ['acme-agent']],
  ["an app's login", 'Acme[BOT]', ['acme[bot]']],
  ['spaces around the app suffix', 'acme  [ bot ]', ['acme[bot]']],
  ['a managed account', 'mara_acme', ['mara_acme']],
  ['smart quotes', '“@one” ‘two[bot]’', ['one', 'two[bot]']],
  ['straight quotes and backticks', `"one" 'two' \`three\``, ['one', 'two', 'three']],
  ['stray spaces', ' \u00A0@ one\t ', ['one']],
  ['a zero-width space', 'one\u200B', ['one']],
  ['a final period', 'one. ', ['one']],
  ['a pasted list', 'one, two;three\r\nfour five,,', ['one', 'two', 'three', 'four', 'five']],
  ['a repeated login', 'one ONE @one', ['one']],
  ['a login of the maximum length', 'a'.repeat(39), ['a'.repeat(39)]],
])('accepts %s', (_description, text, expectedLogins) => {
  expect(validateNewLogins(text, [])).toEqual({ isValid: true, newLogins: expectedLogins });
});

test('omits a login that is already listed', () => {
  expect(validateNewLogins('One two', ['one']).newLogins).toEqual(['two']);
});

test.each([
  'acme/API',
  'mara@example.com',
  '-one',
  'müller',
  'one[app]',
  'a'.repeat(40),
  '{{limit}}',
  '$t(back)',
])('names the invalid entry %s', entry => {
  expect(validateNewLogins(`valid, ${entry}`, []).errorMessage).toContain(
    `“${entry}” isn’t a GitHub login.`,
  );
});

test('truncates a long invalid entry', () => {
  expect(validateNewLogins('a'.repeat(500), []).errorMessage).toContain(`“${'a'.repeat(50)}…”`);
});

test.each(['', '  ', '@, “”'])('asks for a login when the text is "%s"', text => {
  expect(validateNewLogins(text, []).errorMessage).toBe('Enter a GitHub login.');
});

test('accepts the 200th login', () => {
  expect(validateNewLogins('one', createLogins(199)).isValid).toBe(true);
});

test('refuses the 201st login', () => {
  expect(validateNewLogins('one two', createLogins(199)).errorMessage).toBe(
    'A list holds up to 200 logins, and this would make 201.',
  );
});

test('refuses more than 10,000 characters', () => {
  expect(validateNewLogins('a'.repeat(10_001), []).errorMessage).toMatch(/up to 10,000 characters/);
});
